const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)$/;

/** Parses typed `text` with a decimal point or comma. Returns null for any other input. */
export function parseDecimal(text) {
  const normalizedText = text.trim().replace(',', '.').replace('−', '-');
  const value = Number(normalizedText);
  return DECIMAL_PATTERN.test(normalizedText) && Number.isFinite(value) ? value : null;
}
