/** The subset of react-native-fs that the adapters use, on a temporary directory. */
import { existsSync, mkdirSync, mkdtempSync, renameSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export { appendFile, readdir, rename as moveFile, unlink, writeFile } from 'node:fs/promises';

export let CachesDirectoryPath;
export let DocumentDirectoryPath;
let containerDirectory;

export const exists = async (filePath) => existsSync(filePath);
export const mkdir = async (directory) => mkdirSync(directory, { recursive: true });

function setContainerDirectory(directory) {
  containerDirectory = directory;
  CachesDirectoryPath = path.join(directory, 'Caches');
  DocumentDirectoryPath = path.join(directory, 'Documents');
}

/** The path contains a space, so a file URL differs from its path. */
export function createContainer() {
  setContainerDirectory(mkdtempSync(path.join(tmpdir(), 'app container-')));
  mkdirSync(CachesDirectoryPath);
  mkdirSync(DocumentDirectoryPath);
}

/** Changes the container's path, as an app update does on iOS. */
export function moveContainer() {
  const newDirectory = `${containerDirectory}-updated`;
  renameSync(containerDirectory, newDirectory);
  setContainerDirectory(newDirectory);
}

export function deleteContainer() {
  rmSync(containerDirectory, { recursive: true });
}
