import { shareAsync } from 'expo-sharing';
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { createContainer, deleteContainer } from '@/test/native/nodeFileSystem';
import { setPlatform } from '@/test/native/platform';

import { fileSharingService } from './fileSharingService';

jest.mock('@dr.pogodin/react-native-fs', () => jest.requireActual('@/test/native/nodeFileSystem'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const { appendText, createFile, shareFile } = fileSharingService;

beforeEach(createContainer);
afterEach(deleteContainer);

test('chunks are appended as UTF-8, and creating the file again truncates it', async () => {
  const filePath = await createFile('field.kml');
  await appendText(filePath, 'Café ');
  await appendText(filePath, 'खेत');
  expect(readFileSync(filePath, 'utf8')).toBe('Café खेत');
  expect(readFileSync(await createFile('field.kml'), 'utf8')).toBe('');
});

test.each(['50% #2.kml', 'खेत १.kml'])('D5: the shared URL of "%s" resolves to the file', async (fileName) => {
  const filePath = await createFile(fileName);
  await shareFile(filePath, 'application/vnd.google-earth.kml+xml');
  expect(fileURLToPath(shareAsync.mock.lastCall[0])).toBe(filePath);
});

test.each([
  ['android', { mimeType: 'application/geo+json' }],
  ['ios', {}],
])('%s shares with options=%j', async (operatingSystem, expectedOptions) => {
  setPlatform(operatingSystem);
  await shareFile('/cache/field.geojson', 'application/geo+json');
  expect(shareAsync).toHaveBeenLastCalledWith('file:///cache/field.geojson', expectedOptions);
});
