import { SourceError } from '../../src/api/SourceError.js';
import { listCloudCoverDays } from '../../src/domain/solar/cloudCover.js';
import { getWeekday } from '../../src/domain/time/calendar.js';
import { getEpochDay } from '../../src/domain/time/zoneTime.js';
import { getZone } from '../../src/domain/zones.js';

const CLOUD_PCT_BY_WEEKDAY = [75, 10, 45, 85, 30, 20, 55];
const TYPICAL_CLOUD_PCT = 60;

/** A `WeatherSource` with fixed cloud cover. `mode` is `online`, `offline` or `stalled`. */
export function createStubWeatherSource(clock) {
  async function fetchCloudCover({ zoneCode }) {
    if (stub.mode === 'offline') throw new SourceError('offline', 'Stub weather source is offline');
    if (stub.mode === 'stalled') await new Promise(() => {});
    const today = getEpochDay(clock.getNowMs(), getZone(zoneCode));
    return listCloudCoverDays(today).map((epochDay) => {
      const isTypical = epochDay > today + 1;
      return {
        epochDay,
        isTypical,
        cloudPct: isTypical ? TYPICAL_CLOUD_PCT : CLOUD_PCT_BY_WEEKDAY[getWeekday(epochDay)],
      };
    });
  }

  const stub = { mode: 'online', fetchCloudCover };
  return stub;
}
