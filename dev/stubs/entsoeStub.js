import { range } from 'd3-array';
import { getPublicationMs } from '../../src/domain/prices/refreshPolicy.js';
import { MINUTE_MS } from '../../src/domain/time/units.js';
import { getDayInterval, getEpochDay } from '../../src/domain/time/zoneTime.js';
import { getZone } from '../../src/domain/zones.js';
import { GERMANY } from '../sampleData.js';
import {
  buildAcknowledgement,
  buildPeriod,
  buildPriceDocument,
  buildSeries,
  NO_DATA_DOCUMENT,
} from './entsoeDocuments.js';

// Every zone's market day is Central European.
const MARKET_ZONE = GERMANY;

function parsePeriodTime(text) {
  return Date.parse(text.replace(/(....)(..)(..)(..)(..)/, '$1-$2-$3T$4:$5Z'));
}

/**
 * Answers price requests through `adapter`, an axios adapter, for the last `historyDayCount` days.
 * `mode` is `online`, `offline`, `unavailable`, `refused` or `stalled`. It applies only after
 * `onlineRequestCount` further requests.
 */
export function createEntsoeStub({ clock, getPrice, historyDayCount, resolutionMin }) {
  function listPublishedDays({ periodStart, periodEnd }) {
    const today = getEpochDay(clock.getNowMs(), MARKET_ZONE);
    const newestDay = clock.getNowMs() >= getPublicationMs(today) ? today + 1 : today;
    const firstDay = Math.max(
      getEpochDay(parsePeriodTime(periodStart), MARKET_ZONE),
      today - historyDayCount,
    );
    const lastDay = Math.min(getEpochDay(parsePeriodTime(periodEnd) - 1, MARKET_ZONE), newestDay);
    return range(firstDay, lastDay + 1);
  }

  function buildDaySeries(epochDay, zone) {
    const { startMs, endMs } = getDayInterval(epochDay, MARKET_ZONE);
    const values = range(startMs, endMs, resolutionMin * MINUTE_MS).map((slotMs) =>
      stub.getPrice(slotMs, zone),
    );
    return buildSeries({
      contractType: 'A01',
      periods: [buildPeriod({ startMs, resolutionMin, values })],
    });
  }

  function buildResponseBody(params) {
    const seriesList = listPublishedDays(params).map((day) =>
      buildDaySeries(day, getZone(params.in_Domain)),
    );
    return seriesList.length > 0 ? buildPriceDocument(seriesList) : NO_DATA_DOCUMENT;
  }

  async function answerRequest({ params, signal }) {
    stub.requests.push(params);
    stub.onlineRequestCount -= 1;
    switch (stub.onlineRequestCount >= 0 ? 'online' : stub.mode) {
      case 'offline':
        throw new Error('Network Error');
      case 'unavailable':
        return { status: 503, data: '<html>Service Unavailable</html>' };
      case 'refused':
        return { status: 401, data: buildAcknowledgement('Authentication failed.') };
      case 'stalled':
        return new Promise((resolve, reject) => signal.addEventListener('abort', reject));
      default:
        return { status: 200, data: stub.fixedBody ?? buildResponseBody(params) };
    }
  }

  const stub = {
    adapter: answerRequest,
    requests: [],
    mode: 'online',
    onlineRequestCount: 0,
    fixedBody: null,
    getPrice,
  };
  return stub;
}
