import { extent } from 'd3-array';
import { scaleLinear } from 'd3-scale';

const HEADROOM_SHARE = 0.06;

/** Returns a linear scale onto `[bottom, top]` that includes zero and every non-null value. */
export function createValueScale(values, [bottom, top]) {
  const [minValue, maxValue] = extent([0, ...values]);
  if (minValue === maxValue) return scaleLinear([0, 1], [bottom, top]);
  const headroom = (maxValue - minValue) * HEADROOM_SHARE;
  return scaleLinear([minValue, maxValue + headroom], [bottom, top]);
}
