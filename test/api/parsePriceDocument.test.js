import * as fc from 'fast-check';
import {
  buildAcknowledgement,
  buildPeriod,
  buildPriceDocument,
  buildSeries,
  NO_DATA_DOCUMENT,
} from '../../dev/stubs/entsoeDocuments.js';
import { parsePriceDocument } from '../../src/api/parsePriceDocument.js';
import { MINUTE_MS } from '../../src/domain/time/units.js';
import { PROPERTY_OPTIONS } from '../helpers/arbitraries.js';
import { parseTime } from '../helpers/builders.js';

const START_MS = parseTime('00:00');

function buildHourlySeries(values, fields) {
  return buildSeries({ periods: [buildPeriod({ startMs: START_MS, values })], ...fields });
}

function parsePrices(...seriesList) {
  return parsePriceDocument(buildPriceDocument(seriesList)).map((slot) => slot.priceEurMwh);
}

const VALID_DOCUMENT = buildPriceDocument([
  buildHourlySeries([10, 20, null], { curveType: 'A03' }),
]);

test("reads each period's own start and resolution, in order", () => {
  const periods = [
    buildPeriod({ startMs: parseTime('01:00'), resolutionMin: 15, values: [20, 30] }),
    buildPeriod({ startMs: START_MS, values: [10] }),
  ];

  expect(parsePriceDocument(buildPriceDocument([buildSeries({ periods })]))).toEqual([
    { startMs: START_MS, resolutionMin: 60, priceEurMwh: 10 },
    { startMs: parseTime('01:00'), resolutionMin: 15, priceEurMwh: 20 },
    { startMs: parseTime('01:15'), resolutionMin: 15, priceEurMwh: 30 },
  ]);
});

test('keeps zero and negative prices', () => {
  expect(parsePrices(buildHourlySeries([5, 0, -12.5], { curveType: 'A03' }))).toEqual([
    5, 0, -12.5,
  ]);
});

test('repeats a value over omitted positions to the end of an A03 period', () => {
  expect(parsePrices(buildHourlySeries([1, null, 3, null], { curveType: 'A03' }))).toEqual([
    1, 1, 3, 3,
  ]);
});

test('leaves an omitted position of an A01 period as a gap', () => {
  expect(parsePrices(buildHourlySeries([1, null, 3]))).toEqual([1, 3]);
});

test('skips the second auction when it is listed first', () => {
  expect(
    parsePrices(buildHourlySeries([99], { sequence: 2 }), buildHourlySeries([1], { sequence: 1 })),
  ).toEqual([1]);
});

test('treats the second auction alone as not yet published', () => {
  expect(parsePrices(buildHourlySeries([99], { sequence: 2 }))).toEqual([]);
});

test('skips an intraday series with sequence 1', () => {
  expect(
    parsePrices(
      buildHourlySeries([99], { contractType: 'A07', sequence: 1 }),
      buildHourlySeries([1], { contractType: 'A01' }),
    ),
  ).toEqual([1]);
});

test('keeps one copy of a duplicated series', () => {
  expect(parsePrices(buildHourlySeries([1, 2]), buildHourlySeries([1, 2]))).toEqual([1, 2]);
});

test('returns no slots for a "no data" acknowledgement', () => {
  expect(parsePriceDocument(NO_DATA_DOCUMENT)).toEqual([]);
});

test.each([
  [
    'another acknowledgement',
    buildAcknowledgement('Interval too large'),
    'Request rejected: Interval too large',
  ],
  ['HTML', '<html><body>Maintenance</body></html>', 'Missing root element'],
  ['an empty body', '', 'Missing root element'],
  ['a cut-off document', VALID_DOCUMENT.split('</Period>')[0], 'Truncated document'],
  ['a non-numeric price', VALID_DOCUMENT.replace('>20<', '>n/a<'), 'Invalid price.amount "n/a"'],
  ['an empty price', VALID_DOCUMENT.replace('>20<', '><'), 'Invalid price.amount ""'],
  ['an unknown resolution', VALID_DOCUMENT.replace('PT60M', 'PT30M'), 'Invalid resolution "PT30M"'],
  ['a position past the period', VALID_DOCUMENT.replace('>2<', '>9<'), 'Invalid position 9'],
  [
    'a period longer than a year',
    VALID_DOCUMENT.replace('<end>2027', '<end>2029'),
    'Invalid timeInterval',
  ],
  [
    'a time without an offset',
    VALID_DOCUMENT.replace('Z</start>', '</start>'),
    'Invalid timeInterval',
  ],
  ['a body over 10 MB', VALID_DOCUMENT.padEnd(10_000_001), 'exceeds 10000000'],
])('rejects %s', (title, xml, expectedMessage) => {
  expect(() => parsePriceDocument(xml)).toThrow(expectedMessage);
});

function classifyParseResult(xml) {
  try {
    const isValid = parsePriceDocument(xml).every(
      (slot) =>
        Number.isFinite(slot.priceEurMwh) && slot.startMs % (slot.resolutionMin * MINUTE_MS) === 0,
    );
    return isValid ? 'valid slots' : 'invalid slots';
  } catch (error) {
    return error.name;
  }
}

test('a mutated document gives valid slots or a DocumentError', () => {
  const mutationArbitrary = fc.record({
    index: fc.noBias(fc.nat(VALID_DOCUMENT.length)),
    deletedLength: fc.nat(40),
    insertedText: fc.constantFrom(
      '',
      '<',
      '>',
      '/',
      '-',
      '9',
      '&',
      '<Point/>',
      '<Period/>',
      '<TimeSeries/>',
      '<a><b/></a>',
      '<!--',
    ),
  });
  const property = fc.property(mutationArbitrary, ({ index, deletedLength, insertedText }) => {
    const xml =
      VALID_DOCUMENT.slice(0, index) + insertedText + VALID_DOCUMENT.slice(index + deletedLength);

    expect(['valid slots', 'DocumentError']).toContain(classifyParseResult(xml));
  });

  fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 3000 });
});
