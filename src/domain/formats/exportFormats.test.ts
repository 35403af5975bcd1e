import { execFileSync } from 'node:child_process';

import { createExportRecord, serializeRecords } from '@/test/support/exportRecords';

import { EXPORT_FORMATS } from './exportFormats';

test.each(['kml', 'geojson'])('%s yields a header, one chunk per record and a footer', (format) => {
  const records = ['First', 'Second'].map((name) => createExportRecord({ name }));
  const chunks = [...EXPORT_FORMATS[format].serialize(records)];
  expect(chunks.map((chunk) => chunk.match(/First|Second/g))).toEqual([null, ['First'], ['Second'], null]);
});

test.each(['kml', 'geojson'])('%s reads a record only when its chunk is requested', (format) => {
  const record = createExportRecord();
  const getMeasurement = jest.fn(() => record.measurement);
  const observedRecord = Object.defineProperty({ ...record }, 'measurement', { get: getMeasurement });
  const iterator = EXPORT_FORMATS[format].serialize([record, observedRecord])[Symbol.iterator]();
  iterator.next();
  iterator.next();
  expect(getMeasurement).not.toHaveBeenCalled();
  iterator.next();
  expect(getMeasurement).toHaveBeenCalled();
});

const EXPORT_SCRIPT = `
  const { createExportFileName } = require('./src/domain/formats/createExportFileName');
  const { createExportRecord, serializeRecords } = require('./test/support/exportRecords');
  console.log(JSON.stringify({
    locale: new Intl.NumberFormat().resolvedOptions().locale,
    fileName: createExportFileName('Field A', new Date('2027-01-07T22:00:00Z'), 'kml'),
    contents: ['kml', 'geojson'].map((format) => serializeRecords(format, [createExportRecord()])),
  }));
`;

// A process reads its default locale once, at start-up.
test.each([
  ['fa-IR', 'Asia/Tehran', 'Field-A-2027-01-08.kml'],
  ['de-DE', 'Europe/Berlin', 'Field-A-2027-01-07.kml'],
  ['en-US', 'America/Chicago', 'Field-A-2027-01-07.kml'],
])('D6: an export under %s in %s has identical bytes and the local date', (locale, timeZone, fileName) => {
  const output = execFileSync(process.execPath, ['--require', 'tsx/cjs', '--eval', EXPORT_SCRIPT], {
    env: { ...process.env, LC_ALL: `${locale.replace('-', '_')}.UTF-8`, TZ: timeZone },
    encoding: 'utf8',
  });
  const contents = ['kml', 'geojson'].map((format) => serializeRecords(format, [createExportRecord()]));
  expect(JSON.parse(output)).toEqual({ locale, fileName, contents });
});
