export const CENTS_PER_EURO = 100;

export function computeCostEur(energyKwh, priceCkWh) {
  return (energyKwh * priceCkWh) / CENTS_PER_EURO;
}
