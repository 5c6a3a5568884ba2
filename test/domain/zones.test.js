import { COUNTRY_CODES, getZone, listCountryZones } from '../../src/domain/zones.js';

test('has 15 distinct zone codes', () => {
  const codes = COUNTRY_CODES.flatMap(listCountryZones).map((zone) => zone.code);

  expect(new Set(codes).size).toBe(15);
});

test('names an unknown zone code in its error', () => {
  expect(() => getZone('10YNO-1--------2')).toThrow('Unknown zoneCode "10YNO-1--------2"');
});
