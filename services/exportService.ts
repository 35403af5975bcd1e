import { createExportFileName } from '@/src/domain/formats/createExportFileName';
import { EXPORT_FORMATS, type ExportFormat } from '@/src/domain/formats/exportFormats';
import { resolveColorHex, resolveGroup } from '@/src/domain/measurements/groups';
import { translate } from '@/src/i18n/translate';

import type { CommandContext } from './commandContext';
import { createFailureHandler } from './commandErrors';

/** The file library encodes each write in JavaScript, so a bounded write keeps the UI responsive. */
const WRITE_BUFFER_LENGTH = 256 * 1_024;

/** Writes one file and opens the share sheet. `onProgress` receives the written fraction. */
export type ExportMeasurements = (
  ids: string[],
  format: ExportFormat,
  onProgress?: (fraction: number) => void,
) => Promise<void>;

export function createExportService(context: CommandContext): ExportMeasurements {
  const {
    services: { clock, fileSharing },
    store,
  } = context;

  async function writeFile(
    fileName: string,
    chunks: Iterable<string>,
    onWrite: (chunkCount: number) => void,
  ): Promise<string> {
    const filePath = await fileSharing.createFile(fileName);
    let buffer = '';
    let chunkCount = 0;
    for (const chunk of chunks) {
      if (buffer.length >= WRITE_BUFFER_LENGTH) {
        await fileSharing.appendText(filePath, buffer);
        buffer = '';
        onWrite(chunkCount);
      }
      buffer += chunk;
      chunkCount++;
    }
    await fileSharing.appendText(filePath, buffer);
    return filePath;
  }

  return async (ids, format, onProgress) => {
    if (ids.length > 1) context.requireAccess('batch');
    const { groups } = store.getState();
    const records = ids.map(context.requireMeasurement).map((measurement) => ({
      measurement,
      groupName: resolveGroup(groups, measurement.groupId).name,
      colorHex: resolveColorHex(groups, measurement),
    }));
    const { extension, mimeType, serialize } = EXPORT_FORMATS[format];
    const name =
      ids.length === 1
        ? records[0].measurement.name
        : translate('common.measurementCount', { count: ids.length });
    const fileName = createExportFileName(name, new Date(clock.getTimeMs()), extension);
    const filePath = await writeFile(fileName, serialize(records), (chunkCount) =>
      onProgress?.(Math.min(1, chunkCount / records.length)),
    ).catch(createFailureHandler('exportWriteFailed'));
    await fileSharing.shareFile(filePath, mimeType).catch(createFailureHandler('exportShareFailed'));
  };
}
