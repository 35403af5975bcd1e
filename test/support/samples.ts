import { createArea, createRectangleOffsets } from './geodesy';

/** A saved rectangle for `createSampleChangeSet`; `bounds` is west, south, east and north in meters. */
export function createFieldSample(name, bounds = [0, 0, 100, 100], fields = {}) {
  return { name, ...createArea(createRectangleOffsets(...bounds)), ...fields };
}

/** One-hectare fields in a row, south of the 100 m square. */
export function createFieldSamples(count, fields = {}) {
  return Array.from({ length: count }, (_, index) =>
    createFieldSample(`Field ${index + 1}`, [index * 150, -250, index * 150 + 100, -150], fields),
  );
}
