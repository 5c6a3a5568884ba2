import { GERMANY } from '../../dev/sampleData.js';
import { formatTimeRange } from '../../src/i18n/timeText.js';

test.each([
  ['2027-01-13T23:00+01:00', '2027-01-14T00:00+01:00', '23:00–00:00'],
  ['2027-01-16T23:00+01:00', '2027-01-18T07:00+01:00', '23:00–Mon 07:00'],
  ['2027-10-31T02:00+02:00', '2027-10-31T02:00+01:00', '02:00–03:00'],
])('formats %s to %s as %s', (start, end, expectedText) => {
  expect(formatTimeRange({ startMs: Date.parse(start), endMs: Date.parse(end) }, GERMANY)).toBe(
    expectedText,
  );
});
