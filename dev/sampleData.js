import { listTemplates } from '../src/domain/tariffs/templates.js';
import { getZone } from '../src/domain/zones.js';

export const FRANCE = getZone('10YFR-RTE------C');
export const GERMANY = getZone('10Y1001A1001A82H');
export const ITALY_CENTRE_NORTH = getZone('10Y1001A1001A70O');
export const PORTUGAL = getZone('10YPT-REN------W');
export const SPAIN = getZone('10YES-REE------0');
export const SWITZERLAND = getZone('10YCH-SWISSGRIDZ');

export function buildTariff(fields) {
  return {
    validFrom: '2026-01-01',
    energyCkWh: null,
    markupCkWh: null,
    spotFactor: 1,
    vatPct: 19,
    pricesIncludeVat: true,
    holidaysAsSunday: false,
    periods: [],
    ...fields,
  };
}

/** Prices the first template of the zone's country with `pricesByRateId`. */
export function buildTemplateTariff(zone, { base, ...pricesByRateId }) {
  const [{ periods, holidaysAsSunday }] = listTemplates(zone.countryCode);
  return buildTariff({
    type: 'timeOfUse',
    energyCkWh: base,
    vatPct: zone.defaultVatPct,
    holidaysAsSunday,
    periods: periods.map((period) => ({ ...period, priceCkWh: pricesByRateId[period.rateId] })),
  });
}

export const FIXED_TARIFF = buildTariff({ type: 'fixed', energyCkWh: 30 });
export const DYNAMIC_TARIFF = buildTariff({
  type: 'spotIndexed',
  markupCkWh: 15.5,
  pricesIncludeVat: false,
});
export const REGULATED_TARIFF = buildTariff({ type: 'regulated', markupCkWh: 9.5, vatPct: 21 });

export const DISHWASHER = {
  id: 'dishwasher',
  kind: 'dishwasher',
  name: 'Dishwasher',
  powerKw: 2,
  runMin: 120,
  earliestStartMinute: 18 * 60,
  finishByMinute: 7 * 60,
  useSolar: false,
};

export const WASHER = {
  ...DISHWASHER,
  id: 'washer',
  kind: 'washer',
  name: 'Washing machine',
  powerKw: 0.4,
  runMin: 150,
  earliestStartMinute: 7 * 60,
  finishByMinute: 17 * 60,
};

export const ELECTRIC_CAR = {
  id: 'car',
  kind: 'ev',
  name: 'Family car',
  evBatteryKwh: 60,
  evCurrentPct: 20,
  evTargetPct: 80,
  evChargerKw: 11,
  departureMinute: 7 * 60 + 30,
  useSolar: false,
};

export const BERLIN = { lat: 52.52, lon: 13.41 };
export const SOLAR_SYSTEM = { peakKw: 5.2, tiltDeg: 30, azimuthDeg: 180, ...BERLIN };
