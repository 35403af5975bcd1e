import type { Position } from 'geojson';

import type { MeasurementType } from '@/src/types/geometry';

import { COORDINATE_DECIMAL_COUNT, createExportGeometry, type ExportGeometry } from './createExportGeometry';
import { escapeMarkup } from './escapeMarkup';
import { getExportProperties, type ExportRecord } from './exportRecord';

const OPAQUE_ALPHA_HEX = 'ff';
const FILL_ALPHA_HEX = '4d';
const LINE_WIDTH_ELEMENT = '<width>3</width>';

/** Makes edges follow the terrain instead of passing under it. */
const TESSELLATE_ELEMENT = '<tessellate>1</tessellate>';

function formatElement(tagName: string, ...children: string[]): string {
  return `<${tagName}>${children.join('')}</${tagName}>`;
}

/** KML orders the channels alpha, blue, green, red. */
function formatColor(colorHex: string, alphaHex: string): string {
  const channels = [alphaHex, colorHex.slice(5, 7), colorHex.slice(3, 5), colorHex.slice(1, 3)];
  return formatElement('color', channels.join('').toLowerCase());
}

function formatStyle(type: MeasurementType, colorHex: string): string {
  const color = formatColor(colorHex, OPAQUE_ALPHA_HEX);
  if (type === 'marker') return formatElement('Style', formatElement('IconStyle', color));
  return formatElement(
    'Style',
    formatElement('LineStyle', color, LINE_WIDTH_ELEMENT),
    type === 'area' ? formatElement('PolyStyle', formatColor(colorHex, FILL_ALPHA_HEX)) : '',
  );
}

/** Viewers render a description as HTML, so it is escaped twice: as HTML, then as XML. */
function formatDescription(description: string): string {
  if (description === '') return '';
  const html = escapeMarkup(description).replace(/\r\n?|\n/g, '<br/>');
  return formatElement('description', escapeMarkup(html));
}

function formatExtendedData(properties: Record<string, string | number | null>): string {
  const fields = Object.entries(properties)
    .filter(([, value]) => value !== null)
    .map(
      ([key, value]) => `<Data name="${key}">${formatElement('value', escapeMarkup(String(value)))}</Data>`,
    );
  return formatElement('ExtendedData', ...fields);
}

/** `String` switches to exponent notation below 1e-6, and KML coordinates are plain decimals. */
function formatDegrees(degrees: number): string {
  return Math.abs(degrees) < 1e-6 ? degrees.toFixed(COORDINATE_DECIMAL_COUNT) : String(degrees);
}

function formatCoordinates(positions: Position[]): string {
  const tuples = positions.map((position) => position.map(formatDegrees).join(','));
  return formatElement('coordinates', tuples.join(' '));
}

function formatBoundary(ring: Position[], ringIndex: number): string {
  const tagName = ringIndex === 0 ? 'outerBoundaryIs' : 'innerBoundaryIs';
  return formatElement(tagName, formatElement('LinearRing', formatCoordinates(ring)));
}

function formatGeometry({ type, coordinates }: ExportGeometry): string {
  switch (type) {
    case 'Point':
      return formatElement(type, formatCoordinates([coordinates]));
    case 'LineString':
      return formatElement(type, TESSELLATE_ELEMENT, formatCoordinates(coordinates));
    case 'Polygon':
      return formatElement(type, TESSELLATE_ELEMENT, ...coordinates.map(formatBoundary));
  }
}

/** The KML schema fixes the order of a Placemark's children. */
function formatPlacemark(record: ExportRecord): string {
  const { name, description, ...otherProperties } = getExportProperties(record);
  return formatElement(
    'Placemark',
    formatElement('name', escapeMarkup(name)),
    formatDescription(description),
    formatStyle(record.measurement.type, record.colorHex),
    formatExtendedData(otherProperties),
    formatGeometry(createExportGeometry(record.measurement)),
  );
}

/** Yields a KML 2.2 document with one Placemark per record. */
export function* serializeKml(records: ExportRecord[]): Iterable<string> {
  yield '<?xml version="1.0" encoding="UTF-8"?>\n<kml xmlns="http://www.opengis.net/kml/2.2">\n<Document>\n';
  for (const record of records) yield `${formatPlacemark(record)}\n`;
  yield '</Document>\n</kml>\n';
}
