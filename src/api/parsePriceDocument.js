import { expandTimeSeries } from './expandTimeSeries.js';
import { readTimeSeries } from './marketDocument.js';

export const CONTRACT_TYPE_FIELD = 'contract_MarketAgreement.type';
export const SEQUENCE_FIELD = 'classificationSequence_AttributeInstanceComponent.position';
export const DAY_AHEAD_CONTRACT = 'A01';
// Sequence 2 is the separate EXAA auction.
export const MAIN_AUCTION_SEQUENCE = '1';

function isMainDayAheadSeries(series) {
  const contractType = series[CONTRACT_TYPE_FIELD] ?? DAY_AHEAD_CONTRACT;
  const sequence = series[SEQUENCE_FIELD] ?? MAIN_AUCTION_SEQUENCE;
  return contractType === DAY_AHEAD_CONTRACT && sequence === MAIN_AUCTION_SEQUENCE;
}

/**
 * @returns {import('../domain/prices/slots.js').PriceSlot[]} Empty for a "no data" answer.
 * @throws {import('./SourceError.js').DocumentError}
 */
export function parsePriceDocument(xml) {
  const seriesList = readTimeSeries(xml, 'Publication_MarketDocument').filter(isMainDayAheadSeries);
  return expandTimeSeries(seriesList, 'price.amount').map(({ startMs, resolutionMin, value }) => ({
    startMs,
    resolutionMin,
    priceEurMwh: value,
  }));
}
