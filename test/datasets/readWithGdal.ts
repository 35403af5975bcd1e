import { execFileSync } from 'node:child_process';

/** Reads a vector file with GDAL's ogr2ogr and returns its GeoJSON features. */
export function readWithGdal(filePath, extraArguments = []) {
  const output = execFileSync('ogr2ogr', ['-f', 'GeoJSON', '/vsistdout/', filePath, ...extraArguments], {
    encoding: 'utf8',
    maxBuffer: 64 * 1024 * 1024,
  });
  return JSON.parse(output).features;
}
