import { launchImageLibraryAsync } from 'expo-image-picker';
import { getPermissionsAsync, requestPermissionsAsync } from 'expo-media-library';
import { randomUUID } from 'node:crypto';
import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { fileURLToPath, pathToFileURL } from 'node:url';

import {
  CachesDirectoryPath,
  createContainer,
  deleteContainer,
  moveContainer,
} from '@/test/native/nodeFileSystem';
import { setPlatform } from '@/test/native/platform';

import { photoLibraryService } from './photoLibraryService';

const mockReadableAssetUris = new Set();

jest.mock('@dr.pogodin/react-native-fs', () => jest.requireActual('@/test/native/nodeFileSystem'));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-media-library', () => ({
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  Asset: jest.fn((assetUri) => ({
    async getFilename() {
      if (!mockReadableAssetUris.has(assetUri)) throw new Error(`Asset not found: ${assetUri}`);
      return 'IMG_0001.HEIC';
    },
  })),
}));

const { deleteUnreferencedCopies, getAccess, pickPhotos, requestAccess, resolvePhoto } = photoLibraryService;

function pickAssets(...assetIds) {
  const assets = assetIds.map((assetId, index) => {
    const cachePath = `${CachesDirectoryPath}/${randomUUID()}.jpg`;
    writeFileSync(cachePath, `image ${index}`);
    return { assetId, uri: pathToFileURL(cachePath).href };
  });
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets });
  return pickPhotos();
}

async function readPhoto(reference) {
  return readFileSync(fileURLToPath(await resolvePhoto(reference)), 'utf8');
}

beforeEach(() => {
  createContainer();
  mockReadableAssetUris.clear();
  getPermissionsAsync.mockResolvedValue({ status: 'undetermined' });
  requestPermissionsAsync.mockClear();
});
afterEach(deleteContainer);

test.each([
  ['undetermined', 'none', 'undetermined'],
  ['denied', 'none', 'denied'],
  ['granted', 'limited', 'limited'],
  ['granted', 'all', 'granted'],
])('status=%s accessPrivileges=%s maps to %s', async (status, accessPrivileges, expectedAccess) => {
  for (const [adapterMethod, libraryFunction] of [
    [getAccess, getPermissionsAsync],
    [requestAccess, requestPermissionsAsync],
  ]) {
    libraryFunction.mockResolvedValueOnce({ status, accessPrivileges });
    expect(await adapterMethod()).toBe(expectedAccess);
    expect(libraryFunction).toHaveBeenLastCalledWith(false, ['photo']);
  }
});

test('limited access is not requested again', async () => {
  getPermissionsAsync.mockResolvedValue({ status: 'granted', accessPrivileges: 'limited' });
  expect(await requestAccess()).toBe('limited');
  expect(requestPermissionsAsync).not.toHaveBeenCalled();
});

test('the picker offers several images and returns none when canceled', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await pickPhotos()).toEqual([]);
  expect(launchImageLibraryAsync.mock.lastCall[0]).toMatchObject({
    mediaTypes: ['images'],
    allowsMultipleSelection: true,
  });
});

test.each([
  ['ios', 'A1B2/L0/001', 'ph://A1B2/L0/001'],
  ['android', '42', 'content://media/external/images/media/42'],
])(
  '%s references a readable asset, which resolves to null once deleted',
  async (operatingSystem, assetId, expectedUri) => {
    setPlatform(operatingSystem);
    mockReadableAssetUris.add(expectedUri);
    expect(await pickAssets(assetId)).toEqual([expectedUri]);
    expect(await resolvePhoto(expectedUri)).toBe(expectedUri);

    mockReadableAssetUris.clear();
    expect(await resolvePhoto(expectedUri)).toBeNull();
  },
);

test('a photo without an asset id survives a cache purge and a changed container path', async () => {
  const references = await pickAssets(null, null);
  rmSync(CachesDirectoryPath, { recursive: true });
  moveContainer();
  expect(await Promise.all(references.map(readPhoto))).toEqual(['image 0', 'image 1']);
});

test('an asset outside a limited selection is copied', async () => {
  const [reference] = await pickAssets('C3D4/L0/001');
  expect(await readPhoto(reference)).toBe('image 0');
});

test('cleanup deletes only unreferenced copies', async () => {
  const [retainedReference, removedReference] = await pickAssets(null, null);
  await deleteUnreferencedCopies([retainedReference, 'ph://A1B2/L0/001']);
  expect(await readPhoto(retainedReference)).toBe('image 0');
  expect(await resolvePhoto(removedReference)).toBeNull();
});

test('cleanup resolves before any photo was copied', async () => {
  await expect(deleteUnreferencedCopies([])).resolves.toBeUndefined();
});
