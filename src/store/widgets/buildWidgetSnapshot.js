import { formatZoneName } from '../../i18n/zoneText.js';
import { selectZone } from '../selectors/priceSelectors.js';
import { selectIsUnlocked } from '../selectors/proSelectors.js';
import { selectActiveSolarSystem } from '../selectors/solarSelectors.js';
import { buildPriceEntries } from './priceEntries.js';
import { buildSolarEntries } from './solarEntries.js';

const SNAPSHOT_VERSION = 1;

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
