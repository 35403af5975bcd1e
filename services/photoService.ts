import { indexById, listPhotos } from '@/src/domain/measurements/changeSets';

import type { CommandContext, UndoCommand } from './commandContext';
import { createFailureHandler } from './commandErrors';

export type PhotoService = {
  addPhotos: (measurementId: string) => Promise<{ isAccessDenied: boolean }>;
  removePhoto: (photoId: string) => UndoCommand;
  /** Runs at launch, when no Undo can restore a reference. Never rejects. */
  deleteUnreferencedCopies: () => Promise<void>;
};

export function createPhotoService(context: CommandContext): PhotoService {
  const {
    services: { photoLibrary, createId },
    store,
  } = context;
  return {
    async addPhotos(measurementId) {
      const access = await photoLibrary.requestAccess();
      if (access !== 'granted' && access !== 'limited') return { isAccessDenied: true };
      const uris = new Set(await photoLibrary.pickPhotos().catch(createFailureHandler('photosFailed')));
      context.requireMeasurement(measurementId);
      for (const photo of listPhotos(store.getState().photos, [measurementId])) uris.delete(photo.uri);
      const photos = [...uris].map((uri) => ({
        id: createId(),
        measurementId,
        uri,
        addedAt: context.getTimestamp(),
      }));
      if (photos.length > 0) store.commitChanges({ photos: indexById(photos) });
      return { isAccessDenied: false };
    },
    removePhoto: (photoId) => context.commitWithUndo({ photos: { [photoId]: null } }),
    async deleteUnreferencedCopies() {
      // An unreadable row may hold a reference.
      if (store.unreadableRecordCount > 0) return;
      const references = Object.values(store.getState().photos).map((photo) => photo.uri);
      // A failure only leaves files for the next launch.
      await photoLibrary.deleteUnreferencedCopies(references).catch(() => undefined);
    },
  };
}
