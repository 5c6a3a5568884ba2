import { expandTimeSeries } from './expandTimeSeries.js';
import { readTimeSeries } from './marketDocument.js';

export const SOLAR_PRODUCTION_TYPE = 'B16';

/** Returns the zone's solar generation forecast as sorted `[{ startMs, resolutionMin, powerMw }]`. */
export function parseSolarDocument(xml) {
  const seriesList = readTimeSeries(xml, 'GL_MarketDocument').filter(
    (series) => series.MktPSRType?.psrType === SOLAR_PRODUCTION_TYPE,
  );
  return expandTimeSeries(seriesList, 'quantity').map(({ startMs, resolutionMin, value }) => ({
    startMs,
    resolutionMin,
    powerMw: value,
  }));
}
