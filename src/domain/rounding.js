/** Rounds half away from zero to `decimalCount` decimals. Never returns negative zero. */
export function roundDecimal(value, decimalCount) {
  const scale = 10 ** decimalCount;
  // The offset absorbs binary representation error: 1.005 × 100 evaluates to 100.49999….
  const magnitude = Math.round(Math.abs(value) * scale + 1e-9) / scale;
  return value < 0 && magnitude > 0 ? -magnitude : magnitude;
}
