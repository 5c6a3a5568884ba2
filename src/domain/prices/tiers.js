import { quantileSorted } from 'd3-array';

export const TIERS = ['cheap', 'medium', 'expensive'];

const CHEAP_QUANTILE = 0.33;
const EXPENSIVE_QUANTILE = 0.67;
// Equal hourly means can differ in their last bits, depending on the order of their slots.
const TOLERANCE = 1e-9;

/** Returns the tier of each of one local day's `prices`, in the same order. */
export function classifyTiers(prices) {
  const sortedPrices = new Float64Array(prices).sort();
  const cheapLimit = quantileSorted(sortedPrices, CHEAP_QUANTILE) + TOLERANCE;
  const expensiveLimit = quantileSorted(sortedPrices, EXPENSIVE_QUANTILE) - TOLERANCE;

  return prices.map((price) => {
    const isCheap = price <= cheapLimit;
    const isExpensive = price >= expensiveLimit;
    if (isCheap && isExpensive) return classifyTiedPrice(price, sortedPrices);
    if (isCheap) return 'cheap';
    return isExpensive ? 'expensive' : 'medium';
  });
}

function classifyTiedPrice(price, sortedPrices) {
  const isMinimum = price <= sortedPrices[0] + TOLERANCE;
  const isMaximum = price >= sortedPrices.at(-1) - TOLERANCE;
  if (isMinimum && isMaximum) return 'medium';
  if (isMinimum) return 'cheap';
  return isMaximum ? 'expensive' : 'medium';
}
