/** A WGS84 position in degrees. */
export type Coordinate = { lat: number; lon: number };

/** A vertex. `accuracyM` and `capturedAt` are null when it was placed by hand. */
export type Point = Coordinate & {
  accuracyM: number | null;
  capturedAt: string | null;
  /** Set when the edge that ends at this vertex was not walked. */
  isAfterGap?: boolean;
};

/** Rings are open: the last vertex does not repeat the first. */
export type AreaShape = { points: Point[]; holes: Point[][] };

export const MEASUREMENT_TYPES = ['area', 'distance', 'marker'] as const;
export type MeasurementType = (typeof MEASUREMENT_TYPES)[number];

/** `holes` is empty unless `type` is `area`. */
export type Shape = AreaShape & { type: MeasurementType };

/** A position in a plane: meters in a local projection, or pixels on the screen. */
export type Vector = [x: number, y: number];

export type ShapeDefectReason =
  'tooFewPoints' | 'tooManyPoints' | 'tooLarge' | 'noArea' | 'selfIntersection' | 'holeOutsideBoundary';

/** Why a shape cannot be saved. `crossings` is empty unless `reason` is `selfIntersection`. */
export type ShapeDefect = { reason: ShapeDefectReason; crossings: Coordinate[] };
