import { estimateCloudCover, PAST_DAY_COUNT } from '../domain/solar/cloudCover.js';
import { getDayRangeInterval, getEpochDay } from '../domain/time/zoneTime.js';
import { getZone } from '../domain/zones.js';
import { parseSolarDocument, SOLAR_PRODUCTION_TYPE } from './parseSolarDocument.js';

export function createWeatherSource(entsoeClient, clock) {
  /** Resolves to `CloudDay[]`. `lat` and `lon` are used on the phone and are never sent. */
  async function fetchCloudCover({ zoneCode, lat, lon }) {
    const zone = getZone(zoneCode);
    const today = getEpochDay(clock.getNowMs(), zone);
    const xml = await entsoeClient.fetchDocument({
      params: {
        documentType: 'A69',
        processType: 'A01',
        in_Domain: zoneCode,
        psrType: SOLAR_PRODUCTION_TYPE,
      },
      ...getDayRangeInterval(today - PAST_DAY_COUNT, today + 1, zone),
    });
    return estimateCloudCover({ generationSlots: parseSolarDocument(xml), zone, lat, lon, today });
  }

  return { fetchCloudCover };
}
