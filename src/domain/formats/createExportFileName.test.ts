import fc from 'fast-check';

import { PROPERTY_TEST_OPTIONS } from '@/test/support/geodesy';

import { createExportFileName } from './createExportFileName';

const DATE = new Date(2027, 0, 7, 23, 59);
const SUFFIX = '-2027-01-07.geojson';

test.each([
  ['Field A', 'Field-A'],
  ['Café', 'Café'],
  ['Cafe\u0301', 'Café'],
  ['खेत १', 'खेत-१'],
  ['حقل', 'حقل'],
  ['زمین\u200Cها', 'زمین\u200Cها'],
  ['Lot 12/3: east?', 'Lot-12-3-east'],
  ['50% #2', '50-2'],
  ['../../notes', 'notes'],
  ['plan\u202Elmk.exe', 'plan-lmk-exe'],
  ['..', 'measurement'],
  ['❤️🌾', 'measurement'],
])('D5: the name %j gives the stem %j', (name, expectedStem) => {
  expect(createExportFileName(name, DATE, 'geojson')).toBe(expectedStem + SUFFIX);
});

test.each([
  ['80 Thai characters are cut to fit 255 bytes', 'ก', 80, 78],
  ['a Thai letter is never cut from its marks', 'ที่', 27, 26],
  ['a surrogate pair is never cut in half', '𠮷', 80, 59],
])('D5: %s', (_, cluster, count, expectedCount) => {
  expect(createExportFileName(cluster.repeat(count), DATE, 'geojson')).toBe(
    cluster.repeat(expectedCount) + SUFFIX,
  );
});

test('D5: any name gives a visible file name of at most 255 bytes without a reserved character', () => {
  const codePoint = fc.oneof(fc.nat(0x7f), fc.nat(0xffff), fc.nat(0x2ffff));
  const nameArbitrary = fc
    .array(codePoint, { maxLength: 200, size: 'max' })
    .map((codePoints) => String.fromCodePoint(...codePoints));
  fc.assert(
    fc.property(nameArbitrary, (name) => {
      const fileName = createExportFileName(name, DATE, 'geojson');
      expect(fileName).toMatch(/^(?!-)[^./\\:*?"<>|%#\s\p{Cc}\p{Cs}]+-2027-01-07\.geojson$/u);
      expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
    }),
    PROPERTY_TEST_OPTIONS,
  );
});
