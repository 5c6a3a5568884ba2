import { getZone } from '../domain/zones.js';
import {
  CONTRACT_TYPE_FIELD,
  DAY_AHEAD_CONTRACT,
  MAIN_AUCTION_SEQUENCE,
  parsePriceDocument,
  SEQUENCE_FIELD,
} from './parsePriceDocument.js';

// The sequence filter halves these countries' responses; other zones return no data with it.
const TWO_AUCTION_COUNTRIES = ['DE', 'AT'];

export function createPriceSource(entsoeClient) {
  async function fetchPrices({ zoneCode, startMs, endMs, timeoutMs }) {
    const params = {
      documentType: 'A44',
      in_Domain: zoneCode,
      out_Domain: zoneCode,
      [CONTRACT_TYPE_FIELD]: DAY_AHEAD_CONTRACT,
    };
    if (TWO_AUCTION_COUNTRIES.includes(getZone(zoneCode).countryCode)) {
      params[SEQUENCE_FIELD] = MAIN_AUCTION_SEQUENCE;
    }
    const xml = await entsoeClient.fetchDocument({ params, startMs, endMs, timeoutMs });
    return parsePriceDocument(xml);
  }

  return { fetchPrices };
}
