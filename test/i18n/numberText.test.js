import {
  formatEuro,
  formatPrice,
  formatSignedDecimal,
  setDecimalSeparator,
} from '../../src/i18n/numberText.js';

afterEach(() => setDecimalSeparator('.'));

test.each([
  [10.925, '10.93'],
  [1.005, '1.01'],
  [-1.9, '−1.90'],
  [-0.001, '0.00'],
])('formats the price %d as %s', (price, expectedText) => {
  expect(formatPrice(price)).toBe(expectedText);
});

test.each([
  [2, '+2.00'],
  [0.001, '0.00'],
  [-2, '−2.00'],
])('formats the difference %d as %s', (value, expectedText) => {
  expect(formatSignedDecimal(value)).toBe(expectedText);
});

test('puts the minus before the euro sign', () => {
  expect(formatEuro(-0.35)).toBe('−€0.35');
});

test("uses the phone's decimal separator", () => {
  setDecimalSeparator(',');

  expect(formatPrice(28.5)).toBe('28,50');
});
