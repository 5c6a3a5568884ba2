// Fields are listed in scenarioDefaults.js. `time` sets the clock, and `sql` runs after seeding.
import {
  buildTemplateTariff,
  DISHWASHER,
  DYNAMIC_TARIFF,
  ELECTRIC_CAR,
  FIXED_TARIFF,
  FRANCE,
  ITALY_CENTRE_NORTH,
  PORTUGAL,
  REGULATED_TARIFF,
  SOLAR_SYSTEM,
  SPAIN,
  SWITZERLAND,
  WASHER,
} from './sampleData.js';
import {
  getFlatPrice,
  getNegativePrice,
  getOneTo24Price,
  getPriceWithGap,
  getSpikePrice,
} from './stubs/priceModels.js';

const MORNING = '2027-05-14T06:10Z';
const DYNAMIC = { tariffs: [DYNAMIC_TARIFF] };
const PRO = { ...DYNAMIC, isPro: true };
const SOLAR = { ...PRO, solarSystem: SOLAR_SYSTEM };

export const SCENARIOS = {
  demo: {
    ...SOLAR,
    devices: [ELECTRIC_CAR, DISHWASHER, WASHER],
    loggedDayCount: 12,
    enabledRules: ['bestWindow'],
    historyDayCount: 365,
  },
  onboarding: { zone: null, permission: 'undetermined' },

  'no-tariff': {},
  fixed: { tariffs: [FIXED_TARIFF] },
  dynamic: DYNAMIC,
  'day-night': {
    zone: FRANCE,
    tariffs: [buildTemplateTariff(FRANCE, { base: 20.65, night: 15.79 })],
  },
  italy: {
    zone: ITALY_CENTRE_NORTH,
    tariffs: [buildTemplateTariff(ITALY_CENTRE_NORTH, { base: 24, F1: 31, F2: 28 })],
  },
  portugal: { zone: PORTUGAL, tariffs: [buildTemplateTariff(PORTUGAL, { base: 24, night: 13 })] },
  regulated: { zone: SPAIN, tariffs: [REGULATED_TARIFF] },
  switzerland: { zone: SWITZERLAND, resolutionMin: 60 },
  'future-tariff': { tariffs: [FIXED_TARIFF, { ...DYNAMIC_TARIFF, validFrom: '2030-01-01' }] },
  'tariff-versions': { tariffs: [FIXED_TARIFF, { ...DYNAMIC_TARIFF, validFrom: '2026-10-01' }] },

  'one-to-24': { getPrice: getOneTo24Price, resolutionMin: 60 },
  loading: { hasCache: false, sourceMode: 'stalled' },
  refreshing: { ...DYNAMIC, cacheAgeHours: 1, sourceMode: 'stalled' },
  offline: { time: MORNING, cacheAgeHours: 18, sourceMode: 'offline' },
  'offline-empty': { hasCache: false, sourceMode: 'offline' },
  'source-down': { hasCache: false, sourceMode: 'unavailable' },
  refused: { hasCache: false, sourceMode: 'refused' },
  'no-token': { token: '' },
  expired: { ...DYNAMIC, cacheAgeHours: 96, sourceMode: 'unavailable' },
  'missing-hour': { ...DYNAMIC, time: '2027-05-14T13:02Z', getPrice: getPriceWithGap },
  unpublished: { ...DYNAMIC, time: MORNING },
  negative: { ...DYNAMIC, time: '2027-05-16T11:20Z', getPrice: getNegativePrice },
  spike: { tariffs: [FIXED_TARIFF], time: '2027-01-20T17:20Z', getPrice: getSpikePrice },
  flat: { tariffs: [FIXED_TARIFF], getPrice: getFlatPrice },
  '23-hours': { ...DYNAMIC, time: '2027-03-28T13:00Z' },
  '25-hours': { ...DYNAMIC, time: '2027-10-31T01:30Z' },

  'store-loading': { billingMode: 'stalled' },
  'store-unavailable': { billingMode: 'offline' },
  'purchase-stalled': { purchaseOutcome: 'stalled' },
  'purchase-pending': { purchaseOutcome: 'pending' },
  'purchase-cancelled': { purchaseOutcome: 'cancelled' },
  'purchase-refused': { purchaseOutcome: 'refused' },
  'purchase-failed': { purchaseOutcome: 'failed' },
  pro: PRO,
  'pro-no-tariff': { isPro: true, historyDayCount: 18, canShare: false },
  'history-downloading': {
    ...PRO,
    historyDayCount: 365,
    hasCache: false,
    sourceMode: 'stalled',
    onlineRequestCount: 9,
  },
  'history-paused': {
    ...PRO,
    historyDayCount: 365,
    hasCache: false,
    sourceMode: 'offline',
    onlineRequestCount: 2,
  },

  'device-states': {
    ...PRO,
    time: MORNING,
    devices: [
      { ...DISHWASHER, name: 'Grandma’s “extra quiet” dishwasher 🍽️' },
      { ...WASHER, earliestStartMinute: 16 * 60, finishByMinute: 18 * 60 },
      { ...DISHWASHER, id: 'boiler', kind: 'other', name: 'Boiler', earliestStartMinute: 60 },
      { ...ELECTRIC_CAR, departureMinute: 10 * 60 },
    ],
  },
  'devices-solar': { ...SOLAR, devices: [{ ...WASHER, useSolar: true }] },
  'devices-fixed': { ...PRO, tariffs: [FIXED_TARIFF], devices: [DISHWASHER], permission: 'denied' },

  'location-denied': { ...PRO, location: null },
  'solar-loading': { ...SOLAR, hasCache: false, weatherMode: 'stalled' },
  'solar-unavailable': {
    ...SOLAR,
    hasCache: false,
    weatherMode: 'offline',
    getPrice: getFlatPrice,
  },
  'solar-long-log': { ...SOLAR, loggedDayCount: 30 },
  'solar-stale': { ...SOLAR, cacheAgeHours: 50, weatherMode: 'offline', loggedDayCount: 2 },

  'notifications-not-asked': { permission: 'undetermined' },
  'notifications-denied': { ...PRO, permission: 'denied' },
  'exact-alarms': { hasExactAlarmSetting: true },

  'database-failed': { sql: 'DROP TABLE tariffs' },
  'database-newer': { sql: 'PRAGMA user_version = 999' },
  'render-error': { ...DYNAMIC, sql: `UPDATE tariffs SET json = json_remove(json, '$.periods')` },
};
