/** react-native-fs takes plain paths; Expo modules take and return percent-encoded file URLs. */
const FILE_SCHEME = 'file://';

export function convertPathToFileUrl(filePath: string): string {
  return FILE_SCHEME + filePath.split('/').map(encodeURIComponent).join('/');
}

export function convertFileUrlToPath(fileUrl: string): string {
  return decodeURIComponent(fileUrl.slice(FILE_SCHEME.length));
}
