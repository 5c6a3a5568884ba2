import { BERLIN, GERMANY } from './sampleData.js';
import { getTypicalPrice } from './stubs/priceModels.js';

/** Every field of a scenario, with its default. */
export const SCENARIO_DEFAULTS = {
  // Stored before the launch. A null zone is a fresh install.
  zone: GERMANY,
  tariffs: [],
  isPro: false,
  devices: [],
  solarSystem: null,
  loggedDayCount: 0,
  enabledRules: [],
  hasCache: true,
  cacheAgeHours: 0,

  // The data sources.
  token: 'stub-token',
  getPrice: getTypicalPrice,
  resolutionMin: 15,
  historyDayCount: 7,
  sourceMode: 'online',
  onlineRequestCount: 0,
  weatherMode: 'online',

  // The app store and the phone.
  billingMode: 'online',
  purchaseOutcome: 'purchased',
  permission: 'granted',
  permissionAnswer: 'granted',
  hasExactAlarmSetting: false,
  location: BERLIN,
  canShare: true,
};
