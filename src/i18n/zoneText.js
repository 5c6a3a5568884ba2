import { listCountryZones } from '../domain/zones.js';
import { t } from './i18n.js';

export function formatZoneName(zone) {
  const isWholeCountry = listCountryZones(zone.countryCode).length === 1;
  return isWholeCountry ? t(`countries.${zone.countryCode}`) : t(`zones.${zone.shortName}.name`);
}
