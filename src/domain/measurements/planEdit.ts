import { MAX_DESCRIPTION_LENGTH, MAX_NAME_LENGTH } from '@/src/constants/limits';
import type { ShapeEdit } from '@/src/types/editing';
import type { Measurement } from '@/src/types/measurement';
import type { LibraryChangeSet, LibraryState } from '@/src/types/state';

import { indexById, listPhotos, planDeletion } from './changeSets';
import { measureShape } from './measureShape';
import { countCharacters, truncateText } from './textFields';

type EditContext = { library: LibraryState; timestamp: string; copySuffix: string; createId: () => string };

/** Joins the distinct notes of `sources`, cut to the length limit. */
export function joinDescriptions(sources: Measurement[]): { description: string; isTruncated: boolean } {
  const joinedText = [...new Set(sources.map((source) => source.description))].filter(Boolean).join('\n\n');
  const description = truncateText(joinedText, MAX_DESCRIPTION_LENGTH);
  return { description, isTruncated: description !== joinedText };
}

function appendSuffix(name: string, suffix: string): string {
  return `${truncateText(name, MAX_NAME_LENGTH - countCharacters(suffix) - 1).trimEnd()} ${suffix}`;
}

/** Converts a tool's shapes into the records to write and to delete. */
export function planEdit(
  { tool, sourceIds, shapes }: ShapeEdit,
  { library, timestamp, copySuffix, createId }: EditContext,
): LibraryChangeSet {
  const sources = sourceIds.map((id) => library.measurements[id]);
  const [primary] = sources;
  const results = shapes.map((shape): Measurement => ({
    ...primary,
    ...measureShape({ ...shape, type: primary.type }),
    updatedAt: timestamp,
  }));
  if (tool === 'copy') {
    const name = appendSuffix(primary.name, copySuffix);
    return { measurements: indexById([{ ...results[0], id: createId(), name, createdAt: timestamp }]) };
  }
  if (sources.length === 1 && results.length === 1) return { measurements: indexById(results) };

  const { description } = joinDescriptions(sources);
  const replacements = results.map((result, index) => ({
    ...result,
    id: createId(),
    name: results.length > 1 ? appendSuffix(primary.name, `(${index + 1})`) : primary.name,
    description,
  }));
  const distinctPhotos = new Map(listPhotos(library.photos, sourceIds).map((photo) => [photo.uri, photo]));
  const photos = replacements.flatMap(({ id: measurementId }) =>
    [...distinctPhotos.values()].map((photo) => ({ ...photo, id: createId(), measurementId })),
  );
  const deletion = planDeletion(library, sourceIds);
  return {
    measurements: { ...deletion.measurements, ...indexById(replacements) },
    photos: { ...deletion.photos, ...indexById(photos) },
  };
}
