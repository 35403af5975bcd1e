import { createArea, createPoints, createRectangleOffsets, SQUARE_OFFSETS } from './geodesy';

/** Parses meters east and north, written as `0,0 100,0 100,100`. */
export function parseOffsets(text) {
  return text.split(' ').map((pair) => pair.split(',').map(Number));
}

export function createLine(text, origin?) {
  return createPoints(parseOffsets(text), origin);
}

export function createRectangle(west, south, east, north, origin?) {
  return createArea(createRectangleOffsets(west, south, east, north), [], origin);
}

/** The 100 m square around a centered 20 m hole: 9,600 m². */
export function createSquareWithHole(origin?) {
  return createArea(SQUARE_OFFSETS, [createRectangleOffsets(40, 40, 60, 60)], origin);
}

/** Gives each outer vertex distinct GPS metadata, and marks the edge that ends at `gapIndex` as a gap. */
export function addGpsMetadata(shape, gapIndex = -1) {
  const points = shape.points.map((point, index) => ({
    ...point,
    accuracyM: 3 + index,
    capturedAt: new Date(index * 60_000).toISOString(),
    ...(index === gapIndex && { isAfterGap: true }),
  }));
  return { ...shape, points };
}
