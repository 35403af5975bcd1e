import type { MeasurementType, Point, Shape } from './geometry';

export type MeasurementSource = 'manual' | 'gps' | 'mixed';

/** Areas have `areaM2` and `perimeterM`, distances have `lengthM`, and markers have none. */
export type ShapeValues = { areaM2: number | null; perimeterM: number | null; lengthM: number | null };

/** The fields of the Save sheet. */
export type MeasurementDetails = { name: string; description: string; groupId: string };

export type Measurement = Shape &
  ShapeValues &
  MeasurementDetails & {
    id: string;
    /** Overrides the group's color. */
    colorHex: string | null;
    source: MeasurementSource;
    createdAt: string;
    updatedAt: string;
  };

export type Group = {
  id: string;
  name: string;
  colorHex: string;
  /** True when `colorHex` is one of the preset colors. */
  isPreset: boolean;
  isDefault: boolean;
  sortIndex: number;
};

export type Photo = {
  id: string;
  measurementId: string;
  /** A durable reference that only `PhotoLibrary` interprets. Several photos may share one. */
  uri: string;
  addedAt: string;
};

/** An unsaved measurement. Its shape is `points` followed by the journal's track after `journalCutoffMs`. */
export type Draft = {
  /** Becomes the measurement's id, which makes Save idempotent. */
  id: string;
  type: MeasurementType;
  points: Point[];
  /** In the fixes' clock. Null until an edit moves track points into `points`. */
  journalCutoffMs: number | null;
  /** False after the user undoes the ring repair or edits the finished ring. */
  isRepairEnabled: boolean;
  updatedAt: string;
};
