import fc from 'fast-check';
import { XMLParser } from 'fast-xml-parser';

import { createLine, createSquareWithHole } from '@/test/support/editShapes';
import { createExportRecord, serializeRecords } from '@/test/support/exportRecords';
import { PROPERTY_TEST_OPTIONS } from '@/test/support/geodesy';

const parser = new XMLParser({ ignoreAttributes: false, parseTagValue: false, trimValues: false });

function exportPlacemark(options) {
  return parser.parse(serializeRecords('kml', [createExportRecord(options)]), true).kml.Document.Placemark;
}

function readExtendedData(placemark) {
  return Object.fromEntries(placemark.ExtendedData.Data.map((field) => [field['@_name'], field.value]));
}

test('D2: the color #FF8000 gives the line color ff0080ff and a translucent fill', () => {
  const { LineStyle, PolyStyle } = exportPlacemark({ colorHex: '#FF8000' }).Style;
  expect(LineStyle.color).toBe('ff0080ff');
  expect(PolyStyle.color).toMatch(/^[1-9a-e][0-9a-f]0080ff$/);
});

test('D3: markup in a name stays text, and notes are escaped as HTML with U+000B replaced', () => {
  const { name, description } = exportPlacemark({
    name: 'A & B <north> "1"',
    description: ']]>\u000B<img src=x>\r\n&amp;',
  });
  expect(name).toBe('A & B <north> "1"');
  expect(description).toBe(']]&gt; &lt;img src=x&gt;<br/>&amp;amp;');
});

test('D3: each character that XML forbids becomes a space, and a surrogate pair is kept', () => {
  expect(exportPlacemark({ name: 'a\u0000b\u001Fc\uD83Cd\uFFFFe🌾' }).name).toBe('a b c d e🌾');
});

test('an area has closed outer and inner boundaries, and its properties as ExtendedData', () => {
  const placemark = exportPlacemark({ shape: createSquareWithHole() });
  for (const boundary of [placemark.Polygon.outerBoundaryIs, placemark.Polygon.innerBoundaryIs]) {
    expect(boundary.LinearRing.coordinates).toMatch(/^(15\.\d+,48\.\d+)( 15\.\d+,48\.\d+){3} \1$/);
  }
  const { areaM2, ...otherFields } = readExtendedData(placemark);
  expect(Number(areaM2)).toBeCloseTo(9_600);
  expect(otherFields).toEqual({ group: 'North', color: '#FF8000' });
});

test('a distance is an open LineString with its length', () => {
  const placemark = exportPlacemark({
    shape: { type: 'distance', points: createLine('0,0 30,40 30,50'), holes: [] },
  });
  expect(placemark.LineString.coordinates.split(' ')).toHaveLength(3);
  expect(Number(readExtendedData(placemark).lengthM)).toBeCloseTo(60);
});

test('a marker is a colored Point whose coordinates have no exponent', () => {
  const points = [{ lat: 5e-7, lon: -78.5, accuracyM: null, capturedAt: null }];
  const placemark = exportPlacemark({ shape: { type: 'marker', points, holes: [] } });
  expect(placemark.Point.coordinates).toMatch(/^-78\.5,0\.00000050*$/);
  expect(placemark.Style.IconStyle.color).toBe('ff0080ff');
});

test('any sequence of markup fragments reads back as the same text', () => {
  const unit = fc.constantFrom(
    '<',
    '>',
    '&',
    '"',
    "'",
    ']]>',
    '<![CDATA[',
    '<!--',
    '</name>',
    '&lt;',
    '&#60;',
    '$&',
    ' ',
    'é',
    '🌾',
  );
  fc.assert(
    fc.property(fc.string({ unit, minLength: 1 }), (text) => {
      const placemark = exportPlacemark({ name: text, description: text, groupName: text });
      expect(placemark.name).toBe(text);
      expect(readExtendedData(placemark).group).toBe(text);
      expect(parser.parse(`<p>${placemark.description}</p>`, true).p).toBe(text);
    }),
    PROPERTY_TEST_OPTIONS,
  );
});
