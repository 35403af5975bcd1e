import { bbox } from '@turf/turf';
import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createExportFileName } from '@/src/domain/formats/createExportFileName';
import { EXPORT_FORMATS } from '@/src/domain/formats/exportFormats';
import { createLine, createSquareWithHole } from '@/test/support/editShapes';
import { createExportRecord, serializeRecords } from '@/test/support/exportRecords';
import { computeOracleAreaM2, computeRelativeError } from '@/test/support/geodesy';
import { ANTIMERIDIAN_ORIGIN } from '@/test/support/shapeArbitraries';

import { convertPolygonToShape, getDatasetPath, listParcelFiles, readParcels } from './datasetFiles';
import { readWithGdal } from './readWithGdal';

const NAMES = ['A & B <north> "1"', ']]></name>', "&amp; l'été", 'खेत १', 'حقل', '50% #2 🌾'];
const DESCRIPTION = ']]> <img src=x>\u000B\u0000\uFFFF\n<!-- &';

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'plotpace-export-'));
afterAll(() => rmSync(outputDirectory, { recursive: true }));

const parcelRecords = listParcelFiles()
  .flatMap(readParcels)
  .map(({ id, shape }, index) => {
    const groupName = NAMES[index % NAMES.length];
    return createExportRecord({ shape, name: `${groupName} ${id}`, description: DESCRIPTION, groupName });
  });

const antimeridianRecords = [
  createSquareWithHole(ANTIMERIDIAN_ORIGIN),
  { type: 'distance', points: createLine('0,0 100,0', ANTIMERIDIAN_ORIGIN), holes: [] },
  { type: 'marker', points: createLine('0,0', ANTIMERIDIAN_ORIGIN), holes: [] },
].map((shape) => createExportRecord({ shape, name: 'ก'.repeat(80) }));

function writeExportFile(format, records) {
  const fileName = createExportFileName(
    records[0].measurement.name,
    new Date(),
    EXPORT_FORMATS[format].extension,
  );
  const filePath = path.join(outputDirectory, fileName);
  writeFileSync(filePath, serializeRecords(format, records));
  return filePath;
}

test('the KML of every parcel and measurement type validates against the OGC schema', () => {
  const filePath = writeExportFile('kml', [...parcelRecords, ...antimeridianRecords]);
  const schemaPath = getDatasetPath('kml-schema', 'ogckml22.xsd');
  const { status, stderr } = spawnSync('xmllint', ['--nonet', '--noout', '--schema', schemaPath, filePath], {
    encoding: 'utf8',
  });
  expect({ status, stderr }).toEqual({ status: 0, stderr: `${filePath} validates\n` });
});

describe.each(Object.keys(EXPORT_FORMATS))('GDAL reads %s', (format) => {
  test('with the same name, group, holes and area for every parcel', () => {
    const features = readWithGdal(writeExportFile(format, parcelRecords));
    expect(features).toHaveLength(630);
    features.forEach(({ properties, geometry }, index) => {
      const { measurement, groupName } = parcelRecords[index];
      const shape = convertPolygonToShape(geometry.coordinates);
      const expectedAreaM2 = computeOracleAreaM2(measurement);
      expect(properties).toMatchObject({
        [format === 'kml' ? 'Name' : 'name']: measurement.name,
        group: groupName,
      });
      expect(shape.holes).toHaveLength(measurement.holes.length);
      expect(computeRelativeError(computeOracleAreaM2(shape), expectedAreaM2)).toBeLessThan(1e-4);
      expect(computeRelativeError(Number(properties.areaM2), expectedAreaM2)).toBeLessThan(1e-4);
    });
  });

  test('with shapes across the antimeridian as one small plot', () => {
    const features = readWithGdal(writeExportFile(format, antimeridianRecords));
    const [west, , east] = bbox({ type: 'FeatureCollection', features });
    expect(features.map(({ geometry }) => geometry.type)).toEqual(['Polygon', 'LineString', 'Point']);
    expect(east - west).toBeLessThan(0.001);
    expect(computeOracleAreaM2(convertPolygonToShape(features[0].geometry.coordinates))).toBeCloseTo(9_600);
  });
});
