import type { Feature } from 'geojson';

import { createExportGeometry } from './createExportGeometry';
import { getExportProperties, type ExportRecord } from './exportRecord';

/** Yields a GeoJSON FeatureCollection with one feature per line. */
export function* serializeGeoJson(records: ExportRecord[]): Iterable<string> {
  yield '{"type":"FeatureCollection","features":[';
  for (const [index, record] of records.entries()) {
    const feature: Feature = {
      type: 'Feature',
      properties: getExportProperties(record),
      geometry: createExportGeometry(record.measurement),
    };
    yield `${index === 0 ? '' : ','}\n${JSON.stringify(feature)}`;
  }
  yield '\n]}\n';
}
