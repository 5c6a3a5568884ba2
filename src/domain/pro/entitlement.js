/**
 * @typedef {object} Entitlement
 * @property {boolean} isPro
 * @property {boolean} hasEverBeenPro
 * @property {string | null} transactionId
 * @property {number | null} verifiedAtMs Time of the store's last successful answer.
 */

export const FREE_ENTITLEMENT = {
  isPro: false,
  hasEverBeenPro: false,
  transactionId: null,
  verifiedAtMs: null,
};

export const PRO_HISTORY_DAY_COUNT = 365;
const FREE_HISTORY_DAY_COUNT = 7;
const SPARE_DAY_COUNT = 1;

const REQUIRES_PRO_BY_FEATURE = {
  dailySummary: false,
  bestWindow: true,
  priceAlert: true,
  solarGrid: true,
  devices: true,
  solar: true,
  statistics: true,
  proWidgets: true,
};

export function isFeatureUnlocked(feature, entitlement) {
  if (!(feature in REQUIRES_PRO_BY_FEATURE)) throw new Error(`Unknown feature "${feature}"`);
  return entitlement.isPro || !REQUIRES_PRO_BY_FEATURE[feature];
}

/** Returns the oldest day whose prices are kept. A refund does not shorten the retention. */
export function getOldestRetainedDay(today, entitlement) {
  const dayCount = entitlement.hasEverBeenPro ? PRO_HISTORY_DAY_COUNT : FREE_HISTORY_DAY_COUNT;
  return today - dayCount - SPARE_DAY_COUNT;
}
