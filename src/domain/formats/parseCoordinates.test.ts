import fc from 'fast-check';

import { PROPERTY_TEST_OPTIONS } from '@/test/support/geodesy';
import { createUniformArbitrary } from '@/test/support/shapeArbitraries';

import { parseCoordinates } from './parseCoordinates';

function expectCoordinate(text, lat, lon) {
  expect(parseCoordinates(text)).toEqual({
    kind: 'coordinate',
    coordinate: { lat: expect.closeTo(lat, 4), lon: expect.closeTo(lon, 4) },
  });
}

test.each([
  '48.2041, 15.0226',
  '48,2041; 15,0226',
  '48.2041N 15.0226E',
  `48°12'14.8"N 15°01'21.4"E`,
  '48°12’14.8”N 15°01’21.4”E',
  '48° 12′ 14.8″ N, 15° 1′ 21.4″ E',
  "48º12'14,8''N 15º01'21,4''E",
  `48°12'14.8" 15°01'21.4"`,
  '48 12 14.8 N 15 01 21.4 E',
  '48 12 14.8, 15 01 21.4',
  '48:12:14.8N 15:01:21.4E',
  'N 48° 12.246 E 015° 01.356',
  "48°12.246'N, 15°1.356'E",
  '48 12.246 15 01.356',
  '48.2041° N, 15.0226° E',
  '48.2041°, 15.0226°',
  'n48.2041 e15.0226',
  '48.2041N15.0226E',
  '15.0226E 48.2041N',
  'E 15.0226, N 48.2041',
  '48.2041,15.0226',
  '48.2041 15.0226',
  '48.2041/15.0226',
  '48,2041 15,0226',
  '48,2041, 15,0226',
  '48,2041,15,0226',
  '+48.2041, +15.0226',
  '(48.2041, 15.0226)',
  ' \u200E48.2041\t\u00A015.0226\n',
  'Lat: 48.2041, Long: 15.0226',
  'lng=15.0226 lat=48.2041',
  'geo:48.2041,15.0226',
  '４８．２０４１，１５．０２２６',
  '۴۸٫۲۰۴۱، ١٥٫٠٢٢٦',
])('G8: %j is latitude 48.2041 and longitude 15.0226', (text) => {
  expectCoordinate(text, 48.2041, 15.0226);
});

test.each([
  ['-33.9, -70.6', -33.9, -70.6],
  ['−33.9 –70.6', -33.9, -70.6],
  ['70.6W 33.9S', -33.9, -70.6],
  ['-33.9 S, -70.6 W', -33.9, -70.6],
  ["-0°30', -0°15'", -0.5, -0.25],
  ['48, 15', 48, 15],
  ['48N 15E', 48, 15],
  ['-90, 180', -90, 180],
])('G8: %j is latitude %d and longitude %d', expectCoordinate);

test.each([
  ['148.2041, 15.0226', 'latitude'],
  ['148, 15', 'latitude'],
  ['-122.08, 37.42', 'latitude'],
  ['15.0E 90.1N', 'latitude'],
  ["48°61'N 15°01'E", 'latitude'],
  ['48.2, -180.1', 'longitude'],
  [`48°12'14"N 15°01'75"E`, 'longitude'],
])('G8: %j has its %s out of range', (text, axis) => {
  expect(parseCoordinates(text)).toEqual({ kind: 'outOfRange', axis });
});

test.each([
  '',
  'Vienna',
  '12 Main Street',
  'Route 66, 12',
  '90210',
  '90210-1234',
  '114 55',
  '12 34',
  '00-950',
  '1010, 1020',
  'N1 9GU',
  'W1 2N',
  '300 N 200 W',
  '12/3',
  '07.01.2027',
  '+43 1 234 56',
])('G8: the address, postal code or other text %j is not a coordinate', (text) => {
  expect(parseCoordinates(text)).toEqual({ kind: 'text' });
});

test.each([
  '48.2041',
  '48,15',
  '48 12.5',
  "48° 12.5'",
  '48,15,30',
  '48.2,15,300',
  '48.2041, 15.0226, 30',
  '48.2 15 30',
  '48.2 - 15.1',
  '48.2-15.1',
  '48.2N 15.1S',
  '-48.2N 15.1E',
  '48.2 S 15.1',
  "48.5°30'N 15°E",
  'lat 15.1E lon 48.2N',
  '[15.0226, 48.2041]',
  '1e1, 2e1',
])('G8: the incomplete, ambiguous or contradictory %j is never guessed', (text) => {
  expect(parseCoordinates(text).kind).toBe('text');
});

test('any coordinate reads back from decimal and sexagesimal notation', () => {
  const formatSexagesimal = (degrees, hemispheres) => {
    const centiseconds = Math.round(Math.abs(degrees) * 360_000);
    const minutes = Math.floor(centiseconds / 6_000);
    return `${Math.floor(minutes / 60)}°${minutes % 60}'${(centiseconds % 6_000) / 100}"${hemispheres[degrees < 0 ? 1 : 0]}`;
  };
  const separatorArbitrary = fc.constantFrom(' ', ',', ', ', '; ');
  fc.assert(
    fc.property(
      createUniformArbitrary(-90, 90),
      createUniformArbitrary(-180, 180),
      separatorArbitrary,
      (lat, lon, separator) => {
        const decimalText = lat.toFixed(6) + separator + lon.toFixed(6);
        const angles = [formatSexagesimal(lat, 'NS'), formatSexagesimal(lon, 'EW')];
        for (const text of [decimalText, angles.join(separator), angles.toReversed().join(separator)]) {
          expectCoordinate(text, lat, lon);
          expectCoordinate(text.replaceAll('.', ','), lat, lon);
        }
      },
    ),
    PROPERTY_TEST_OPTIONS,
  );
});
