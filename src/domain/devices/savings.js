import { roundDecimal } from '../rounding.js';

const EURO_DECIMAL_COUNT = 2;

function classifySaving(savingEur) {
  if (savingEur === 0) return 'equal';
  return savingEur > 0 ? 'cheaper' : 'costlier';
}

/** Returns a found suggestion's amounts in whole cents, so that the displayed figures add up. */
export function summarizeSaving(suggestion) {
  const costEur = roundDecimal(suggestion.costEur, EURO_DECIMAL_COUNT);
  if (suggestion.savingEur === null) return { outcome: 'unknown', costEur };

  const savingEur = roundDecimal(suggestion.savingEur, EURO_DECIMAL_COUNT);
  const immediateCostEur = costEur + savingEur;
  return {
    outcome: classifySaving(savingEur),
    costEur,
    immediateCostEur,
    differenceEur: Math.abs(savingEur),
    differencePct: immediateCostEur > 0 ? (Math.abs(savingEur) / immediateCostEur) * 100 : null,
  };
}
