import { DocumentDirectoryPath, exists, mkdir, moveFile, readdir, unlink } from '@dr.pogodin/react-native-fs';
import { type ImagePickerAsset, launchImageLibraryAsync } from 'expo-image-picker';
import {
  Asset,
  getPermissionsAsync,
  type PermissionResponse,
  requestPermissionsAsync,
} from 'expo-media-library';
import { Platform } from 'react-native';

import type { PhotoAccess, PhotoLibrary } from '@/src/types/services';

import { convertFileUrlToPath, convertPathToFileUrl } from './fileUrls';

/**
 * A reference is either a photo-library asset URI or `photos/<file name>`, the app's own copy. The
 * latter is relative to the documents directory, whose absolute path changes with an app update on iOS.
 */
const COPY_PREFIX = 'photos/';

const READ_PERMISSION: Parameters<typeof getPermissionsAsync> = [false, ['photo']];

function getDocumentPath(relativePath: string): string {
  return `${DocumentDirectoryPath}/${relativePath}`;
}

function convertPermissionToAccess({ status, accessPrivileges }: PermissionResponse): PhotoAccess {
  return accessPrivileges === 'limited' ? 'limited' : status;
}

function getAccess(): Promise<PhotoAccess> {
  return getPermissionsAsync(...READ_PERMISSION).then(convertPermissionToAccess);
}

/** The picker returns a bare identifier; `Asset` and expo-image take a URI. */
function buildAssetUri(assetId: string): string {
  return Platform.OS === 'ios' ? `ph://${assetId}` : `content://media/external/images/media/${assetId}`;
}

/** `Asset` has no existence query; its getters reject for a deleted or inaccessible asset. */
function isAssetReadable(assetUri: string): Promise<boolean> {
  return new Asset(assetUri).getFilename().then(
    () => true,
    () => false,
  );
}

async function createReference({ assetId, uri }: ImagePickerAsset): Promise<string> {
  // Under limited access, the picker also returns identifiers of assets that the app cannot read.
  const assetUri = assetId && buildAssetUri(assetId);
  if (assetUri && (await isAssetReadable(assetUri))) return assetUri;

  // The picker's file has a UUID name and is in a purgeable cache.
  const cachePath = convertFileUrlToPath(uri);
  const reference = COPY_PREFIX + cachePath.split('/').pop();
  await mkdir(getDocumentPath(COPY_PREFIX));
  await moveFile(cachePath, getDocumentPath(reference));
  return reference;
}

export const photoLibraryService: PhotoLibrary = {
  getAccess,
  async requestAccess() {
    // Under limited access, each Android request opens a second photo selection before the picker.
    if ((await getAccess()) === 'limited') return 'limited';
    return convertPermissionToAccess(await requestPermissionsAsync(...READ_PERMISSION));
  },
  async pickPhotos() {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: true,
      orderedSelection: true,
    });
    return Promise.all((assets ?? []).map(createReference));
  },
  async resolvePhoto(reference) {
    if (!reference.startsWith(COPY_PREFIX)) return (await isAssetReadable(reference)) ? reference : null;
    const filePath = getDocumentPath(reference);
    return (await exists(filePath)) ? convertPathToFileUrl(filePath) : null;
  },
  async deleteUnreferencedCopies(references) {
    const copyDirectory = getDocumentPath(COPY_PREFIX);
    if (!(await exists(copyDirectory))) return;
    const retainedReferences = new Set(references);
    for (const fileName of await readdir(copyDirectory)) {
      if (!retainedReferences.has(COPY_PREFIX + fileName)) await unlink(copyDirectory + fileName);
    }
  },
};
