import { appendFile, CachesDirectoryPath, mkdir, writeFile } from '@dr.pogodin/react-native-fs';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { FileSharing } from '@/src/types/services';

import { convertPathToFileUrl } from './fileUrls';

export const fileSharingService: FileSharing = {
  async createFile(fileName) {
    const exportDirectory = `${CachesDirectoryPath}/exports`;
    const filePath = `${exportDirectory}/${fileName}`;
    await mkdir(exportDirectory);
    await writeFile(filePath, '', 'utf8');
    return filePath;
  },
  appendText: (filePath, text) => appendFile(filePath, text, 'utf8'),
  // iOS derives the content type from the file extension.
  shareFile: (filePath, mimeType) =>
    shareAsync(convertPathToFileUrl(filePath), Platform.OS === 'android' ? { mimeType } : {}),
};
