import type { ExportRecord } from './exportRecord';
import { serializeGeoJson } from './serializeGeoJson';
import { serializeKml } from './serializeKml';

export type ExportFormat = 'kml' | 'geojson';

type ExportFormatDefinition = {
  /** Without the leading dot. */
  extension: string;
  mimeType: string;
  /** Lazily yields a header, exactly one chunk per record, and a footer. */
  serialize: (records: ExportRecord[]) => Iterable<string>;
};

export const EXPORT_FORMATS: Record<ExportFormat, ExportFormatDefinition> = {
  kml: { extension: 'kml', mimeType: 'application/vnd.google-earth.kml+xml', serialize: serializeKml },
  geojson: { extension: 'geojson', mimeType: 'application/geo+json', serialize: serializeGeoJson },
};
