// Form values hold numbers as typed text. Time-of-use and dynamic tariffs each keep their own
// schedule, because a period's price is a full rate in one and a markup in the other.
import { isWithinLimits, LIMITS } from '../../domain/input/limits.js';
import { parseDecimal } from '../../domain/input/parseDecimal.js';
import { DEFAULT_REGULATED_MARKUP_CKWH } from '../../domain/tariffs/regulated.js';
import { listTemplates } from '../../domain/tariffs/templates.js';
import { listTypedRates } from '../../domain/tariffs/versions.js';
import { formatIsoDate } from '../../domain/time/calendar.js';
import { formatCompactNumber } from '../../i18n/numberText.js';

const EMPTY_SCHEDULE = { periods: [], ratePrices: {}, holidaysAsSunday: false };

/** Returns the price text of a new period: the markup on a dynamic tariff, otherwise empty. */
function getInitialPriceText(values) {
  return values.type === 'spotIndexed' ? values.markupCkWh : '';
}

/** Returns the selected type's schedule with `changes` applied, keeping the prices typed so far. */
export function updateSchedule(values, changes) {
  const { periods, holidaysAsSunday, ratePrices } = {
    ...values.schedules[values.type],
    ...changes,
  };
  const priceEntries = periods.map(({ rateId }) => [
    rateId,
    ratePrices[rateId] ?? getInitialPriceText(values),
  ]);
  return { periods, holidaysAsSunday, ratePrices: Object.fromEntries(priceEntries) };
}

export function createRateId(periods) {
  let rateNumber = 1;
  while (periods.some(({ rateId }) => rateId === `custom${rateNumber}`)) rateNumber += 1;
  return `custom${rateNumber}`;
}

function convertToSchedule({ periods, holidaysAsSunday }) {
  const priceEntries = periods.map(({ rateId, priceCkWh = null }) => [
    rateId,
    formatCompactNumber(priceCkWh),
  ]);
  return {
    periods: periods.map(({ priceCkWh, ...period }) => period),
    ratePrices: Object.fromEntries(priceEntries),
    holidaysAsSunday,
  };
}

/** `tariff` may be null. */
export function convertToFormValues(tariff, { zone, today }) {
  const type = tariff?.type ?? 'fixed';
  const [defaultTemplate] = listTemplates(zone.countryCode);
  return {
    type,
    validFromDay: today,
    energyCkWh: formatCompactNumber(tariff?.energyCkWh ?? null),
    markupCkWh: type === 'spotIndexed' ? formatCompactNumber(tariff.markupCkWh) : '',
    regulatedMarkupCkWh: type === 'regulated' ? tariff.markupCkWh : DEFAULT_REGULATED_MARKUP_CKWH,
    spotFactor: formatCompactNumber(tariff?.spotFactor ?? 1),
    vatPct: formatCompactNumber(tariff?.vatPct ?? zone.defaultVatPct),
    pricesIncludeVat: tariff?.pricesIncludeVat ?? true,
    schedules: {
      timeOfUse: convertToSchedule(type === 'timeOfUse' ? tariff : defaultTemplate),
      spotIndexed: type === 'spotIndexed' ? convertToSchedule(tariff) : EMPTY_SCHEDULE,
    },
  };
}

function parseBaseRates(values) {
  const unsetRates = { energyCkWh: null, markupCkWh: null, spotFactor: 1 };
  switch (values.type) {
    case 'regulated':
      return { ...unsetRates, markupCkWh: values.regulatedMarkupCkWh };
    case 'spotIndexed':
      return {
        ...unsetRates,
        markupCkWh: parseDecimal(values.markupCkWh),
        spotFactor: parseDecimal(values.spotFactor),
      };
    default:
      return { ...unsetRates, energyCkWh: parseDecimal(values.energyCkWh) };
  }
}

export function convertToTariff(values) {
  const { periods, ratePrices, holidaysAsSunday } = values.schedules[values.type] ?? EMPTY_SCHEDULE;
  return {
    type: values.type,
    validFrom: formatIsoDate(values.validFromDay),
    ...parseBaseRates(values),
    vatPct: parseDecimal(values.vatPct),
    pricesIncludeVat: values.pricesIncludeVat,
    holidaysAsSunday,
    periods: periods.map((period) => ({
      ...period,
      priceCkWh: parseDecimal(ratePrices[period.rateId]),
    })),
  };
}

/** Returns whether every typed number of a converted `tariff` is valid. */
export function isCompleteTariff(tariff) {
  const prices = tariff.type === 'regulated' ? [] : listTypedRates(tariff);
  return (
    prices.every((priceCkWh) => isWithinLimits(priceCkWh, LIMITS.priceCkWh)) &&
    isWithinLimits(tariff.vatPct, LIMITS.vatPct) &&
    isWithinLimits(tariff.spotFactor, LIMITS.spotFactor)
  );
}
