import type { Photo } from '@/src/types/measurement';
import type { LibraryChangeSet, LibraryState } from '@/src/types/state';

export function indexById<Value extends { id: string }>(records: Value[]): Record<string, Value> {
  return Object.fromEntries(records.map((record) => [record.id, record]));
}

function createDeletions(ids: string[]): Record<string, null> {
  return Object.fromEntries(ids.map((id) => [id, null]));
}

/** The photos of the given measurements, oldest first. */
export function listPhotos(photos: LibraryState['photos'], measurementIds: string[]): Photo[] {
  const ownerIds = new Set(measurementIds);
  return Object.values(photos)
    .filter((photo) => ownerIds.has(photo.measurementId))
    .sort((first, second) => Date.parse(first.addedAt) - Date.parse(second.addedAt));
}

/** Deletes measurements together with their photos. */
export function planDeletion(library: LibraryState, measurementIds: string[]): LibraryChangeSet {
  return {
    measurements: createDeletions(measurementIds),
    photos: createDeletions(listPhotos(library.photos, measurementIds).map((photo) => photo.id)),
  };
}

/** The change set that restores `library` after `changeSet` was applied to it. */
export function invertChangeSet(library: LibraryState, changeSet: LibraryChangeSet): LibraryChangeSet {
  const invertChanges = <Value>(records: Record<string, Value>, changes = {}): Record<string, Value | null> =>
    Object.fromEntries(Object.keys(changes).map((id) => [id, records[id] ?? null]));
  return {
    measurements: invertChanges(library.measurements, changeSet.measurements),
    groups: invertChanges(library.groups, changeSet.groups),
    photos: invertChanges(library.photos, changeSet.photos),
  };
}
