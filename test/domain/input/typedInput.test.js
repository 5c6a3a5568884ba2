import { isWithinLimits, LIMITS } from '../../../src/domain/input/limits.js';
import { parseDecimal } from '../../../src/domain/input/parseDecimal.js';

test.each([
  ['28,5', 28.5],
  ['28.5', 28.5],
  [' 28,50 ', 28.5],
  ['28,', 28],
  [',5', 0.5],
  ['0', 0],
  ['-8,61', -8.61],
  ['−8.61', -8.61],
])('parses "%s" as %d', (text, expectedValue) => {
  expect(parseDecimal(text)).toBe(expectedValue);
});

test.each(['', ' ', '1.234,5', '1,2,3', '1e3', '12abc', '0x10', '-', ',', 'Infinity', '1 2'])(
  'rejects "%s"',
  (text) => {
    expect(parseDecimal(text)).toBeNull();
  },
);

test.each([
  ['priceCkWh', 0, true],
  ['priceCkWh', 200, true],
  ['priceCkWh', 200.01, false],
  ['priceCkWh', null, false],
  ['powerKw', 0.09, false],
  ['powerKw', 22, true],
  ['runMin', 9, false],
  ['runMin', 90.5, false],
  ['runMin', 1440, true],
  ['peakKw', 30.1, false],
  ['tiltDeg', 91, false],
  ['azimuthDeg', 360, false],
  ['lon', -8.61, true],
])('%s of %p is within its limits: %p', (field, value, isExpectedValid) => {
  expect(isWithinLimits(value, LIMITS[field])).toBe(isExpectedValid);
});
