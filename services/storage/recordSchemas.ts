import * as z from 'zod/mini';

import { COLOR_HEX_PATTERN } from '@/src/constants/groups';
import { MIN_POINT_COUNTS } from '@/src/constants/limits';
import { ENTITLEMENT_STATES, PRODUCT_IDS } from '@/src/types/entitlement';
import { MEASUREMENT_TYPES, type Point } from '@/src/types/geometry';
import { AREA_UNITS, LENGTH_UNITS, MAP_STYLES, UNIT_SYSTEMS } from '@/src/types/settings';
import type { LibraryState, SingletonState } from '@/src/types/state';

function isPoint(value: Partial<Point> | null): boolean {
  return (
    typeof value?.lat === 'number' &&
    typeof value.lon === 'number' &&
    Math.abs(value.lat) <= 90 &&
    Math.abs(value.lon) <= 180 &&
    (value.accuracyM === null || typeof value.accuracyM === 'number')
  );
}

/** Points are checked in place: an object schema would copy every stored point at each launch. */
const points = z.custom<Point[]>((value) => Array.isArray(value) && value.every(isPoint));
const timestamp = z.string().check(z.refine((text) => !Number.isNaN(Date.parse(text))));
const colorHex = z.string().check(z.regex(COLOR_HEX_PATTERN));
const nullableSize = z.nullable(z.number().check(z.nonnegative()));
const details = { name: z.string(), description: z.string(), groupId: z.string() };

type RecordSchemas = { [Name in keyof LibraryState]: z.ZodMiniType<LibraryState[Name][string]> } & {
  [Name in keyof SingletonState]: z.ZodMiniType<NonNullable<SingletonState[Name]>>;
};

/** The schema of one row of each collection. */
export const RECORD_SCHEMAS: RecordSchemas = {
  measurements: z
    .object({
      id: z.string(),
      type: z.enum(MEASUREMENT_TYPES),
      ...details,
      colorHex: z.nullable(colorHex),
      points,
      holes: z.array(points),
      areaM2: nullableSize,
      perimeterM: nullableSize,
      lengthM: nullableSize,
      source: z.enum(['manual', 'gps', 'mixed']),
      createdAt: timestamp,
      updatedAt: timestamp,
    })
    .check(
      z.refine((record) =>
        [record.points, ...record.holes].every((ring) => ring.length >= MIN_POINT_COUNTS[record.type]),
      ),
    ),
  groups: z.object({
    id: z.string(),
    name: z.string(),
    colorHex,
    isPreset: z.boolean(),
    isDefault: z.boolean(),
    sortIndex: z.int(),
  }),
  photos: z.object({ id: z.string(), measurementId: z.string(), uri: z.string(), addedAt: timestamp }),
  settings: z.object({
    unitSystem: z.enum(UNIT_SYSTEMS),
    areaUnit: z.enum(AREA_UNITS),
    lengthUnit: z.enum(LENGTH_UNITS),
    mapStyle: z.enum(MAP_STYLES),
  }),
  entitlement: z.object({
    state: z.enum(ENTITLEMENT_STATES),
    productId: z.nullable(z.enum(PRODUCT_IDS)),
    expiresAt: z.nullable(timestamp),
    lastCheckedAt: timestamp,
  }),
  draft: z.object({
    id: z.string(),
    type: z.enum(MEASUREMENT_TYPES),
    points,
    journalCutoffMs: z.nullable(z.number()),
    isRepairEnabled: z.boolean(),
    updatedAt: timestamp,
  }),
  draftDetails: z.object(details),
  lastCamera: z.object({ center: z.object({ lat: z.number(), lon: z.number() }), zoom: z.number() }),
};
