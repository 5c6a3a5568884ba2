/**
 * @typedef {object} Zone
 * @property {string} code ENTSO-E Energy Identification Code (EIC).
 * @property {string} shortName For example `DE-LU`.
 * @property {string} countryCode ISO 3166-1 alpha-2.
 * @property {number} standardOffsetMin UTC offset outside daylight saving time.
 * @property {number} defaultVatPct
 * @property {boolean} hasRegulatedTariff
 */

const VAT_PCT_BY_COUNTRY = {
  AT: 20,
  BE: 6,
  FR: 20,
  DE: 19,
  IT: 10,
  NL: 21,
  PT: 23,
  ES: 21,
  CH: 8.1,
};

export const COUNTRY_CODES = Object.keys(VAT_PCT_BY_COUNTRY);

function defineZone(countryCode, shortName, code) {
  return {
    code,
    shortName,
    countryCode,
    standardOffsetMin: countryCode === 'PT' ? 0 : 60,
    defaultVatPct: VAT_PCT_BY_COUNTRY[countryCode],
    hasRegulatedTariff: countryCode === 'ES',
  };
}

const ZONES = [
  defineZone('AT', 'AT', '10YAT-APG------L'),
  defineZone('BE', 'BE', '10YBE----------2'),
  defineZone('FR', 'FR', '10YFR-RTE------C'),
  defineZone('DE', 'DE-LU', '10Y1001A1001A82H'),
  defineZone('IT', 'IT-North', '10Y1001A1001A73I'),
  defineZone('IT', 'IT-Centre-North', '10Y1001A1001A70O'),
  defineZone('IT', 'IT-Centre-South', '10Y1001A1001A71M'),
  defineZone('IT', 'IT-South', '10Y1001A1001A788'),
  defineZone('IT', 'IT-Calabria', '10Y1001C--00096J'),
  defineZone('IT', 'IT-Sicily', '10Y1001A1001A75E'),
  defineZone('IT', 'IT-Sardinia', '10Y1001A1001A74G'),
  defineZone('NL', 'NL', '10YNL----------L'),
  defineZone('PT', 'PT', '10YPT-REN------W'),
  defineZone('ES', 'ES', '10YES-REE------0'),
  defineZone('CH', 'CH', '10YCH-SWISSGRIDZ'),
];

/** @returns {Zone} */
export function getZone(zoneCode) {
  const zone = ZONES.find(({ code }) => code === zoneCode);
  if (!zone) throw new Error(`Unknown zoneCode "${zoneCode}"`);
  return zone;
}

export function listCountryZones(countryCode) {
  return ZONES.filter((zone) => zone.countryCode === countryCode);
}
