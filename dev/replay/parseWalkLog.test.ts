import { parseWalkLog } from './parseWalkLog';

const HEADER = 'elapsedS,lat,lon,accuracyM,speedMps';
const LOG = `${HEADER}\n0,48.2,-15.1,5,1.4\n1.005,48.3,-15.2,3.5,\n`;

test.each([
  ['LF line endings', LOG],
  ['a byte order mark and CRLF line endings', `\uFEFF${LOG.replaceAll('\n', '\r\n')}`],
  ['mixed line endings', LOG.replace('\n', '\r\n')],
  ['blank lines and empty rows', `\n${LOG.replaceAll('\n', '\n \n')},,,,\n`],
  ['semicolon delimiters', LOG.replaceAll(',', ';')],
  ['tab delimiters', LOG.replaceAll(',', '\t')],
  ['an uppercase header', LOG.toUpperCase()],
  ['quoted and padded values', LOG.replace(/[^,\n]+/g, ' "$&" ')],
  [
    'reordered and extra columns',
    'lon,note,lat,speedMps,elapsedS,accuracyM\n-15.1,"a, b",48.2,1.4,0,5\n-15.2,,48.3,,1.005,3.5',
  ],
])('parses a log with %s', (_, text) => {
  expect(parseWalkLog(text, 7_000)).toEqual([
    { timestampMs: 7_000, lat: 48.2, lon: -15.1, accuracyM: 5, speedMps: 1.4 },
    { timestampMs: 8_005, lat: 48.3, lon: -15.2, accuracyM: 3.5, speedMps: null },
  ]);
});

test('an empty accuracy and an absent speed column are null', () => {
  expect(parseWalkLog('elapsedS,lat,lon,accuracyM\n0,1,2,', 0)).toEqual([
    { timestampMs: 0, lat: 1, lon: 2, accuracyM: null, speedMps: null },
  ]);
});

test.each([
  ['an empty file', '', /Line 1: the header lacks elapsedS, lat, lon, accuracyM/],
  ['a missing column', LOG.replace('lon', 'longitude'), /Line 1: the header lacks lon\./],
  ['a repeated column', `${HEADER},LAT`, /Line 1: the header repeats lat/],
  ['unquoted decimal commas', LOG.replaceAll(',', ';').replaceAll('.', ','), /Line 2: .*decimal separator/],
  ['a truncated row', `${LOG}\n2,48.4`, /Line 5: expected 5 values, found 2/],
  ['an empty coordinate', LOG.replace('48.3', ''), /Line 3: lat must be a number/],
  ['a decimal comma', LOG.replace('3.5', '"3,5"'), /Line 3: accuracyM must be a number .* "3,5"/],
  ['an unclosed quote', `${LOG}2,"48.4`, /Quote Not Closed.* line 4/],
])('rejects %s with the line and the cause', (_, text, expectedMessage) => {
  expect(() => parseWalkLog(text, 0)).toThrow(expectedMessage);
});
