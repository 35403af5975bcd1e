import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export function getDatasetPath(...segments) {
  const dataDirectory = process.env.TEST_DATA_DIRECTORY;
  if (!dataDirectory) {
    throw new Error('TEST_DATA_DIRECTORY must name a directory that holds walks/, parcels/ and kml-schema/.');
  }
  return path.resolve(dataDirectory, ...segments);
}

export function listDatasetFiles(directoryName) {
  return readdirSync(getDatasetPath(directoryName));
}

export function listParcelFiles() {
  return listDatasetFiles('parcels').filter((fileName) => fileName.endsWith('.geojson'));
}

/** Converts the closed rings of a GeoJSON polygon to an area shape. */
export function convertPolygonToShape(rings) {
  const [points, ...holes] = rings.map((ring) =>
    ring.slice(0, -1).map(([lon, lat]) => ({ lat, lon, accuracyM: null, capturedAt: null })),
  );
  return { type: 'area', points, holes };
}

export function readParcels(fileName) {
  const { features } = JSON.parse(readFileSync(getDatasetPath('parcels', fileName), 'utf8'));
  return features.map(({ properties, geometry }) => ({
    id: properties.id,
    shape: convertPolygonToShape(geometry.coordinates),
  }));
}
