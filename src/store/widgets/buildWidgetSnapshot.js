import { createStructuredSelector } from 'reselect';
import { formatZoneName } from '../../i18n/zoneText.js';
import {
  selectCurrentHourMs,
  selectHourlyPrices,
  selectZone,
} from '../selectors/priceSelectors.js';
import { selectIsUnlocked } from '../selectors/proSelectors.js';
import { selectActiveSolarSystem, selectSolarDays } from '../selectors/solarSelectors.js';
import { buildPriceEntries } from './priceEntries.js';
import { buildSolarEntries } from './solarEntries.js';

const SNAPSHOT_VERSION = 1;

/** Returns the same object for as long as the snapshot would stay the same. */
export const selectSnapshotInputs = createStructuredSelector({
  hourlyPrices: selectHourlyPrices,
  solarDays: selectSolarDays,
  isPro: (state) => selectIsUnlocked(state, 'proWidgets'),
  currentHourMs: selectCurrentHourMs,
});

/** Returns everything that the native widgets draw. docs/widgets.md describes the format. */
export function buildWidgetSnapshot(state, nowMs) {
  const currentState = { ...state, nowMs };
  return {
    version: SNAPSHOT_VERSION,
    isPro: selectIsUnlocked(state, 'proWidgets'),
    hasSolarSystem: selectActiveSolarSystem(state) !== null,
    zoneName: formatZoneName(selectZone(state)),
    priceEntries: buildPriceEntries(currentState),
    solarEntries: buildSolarEntries(currentState),
  };
}
