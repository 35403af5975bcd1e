import { MEASUREMENT_TYPES } from '@/src/types/geometry';
import type { Measurement } from '@/src/types/measurement';

export const SORT_ORDERS = [
  'newest',
  'oldest',
  'nameAscending',
  'nameDescending',
  'largest',
  'smallest',
] as const;
export type SortOrder = (typeof SORT_ORDERS)[number];

/** Sizes within one part in ten million sort as equal. */
const SIZE_STEPS_PER_LOG_UNIT = 1e7;
const SIZE_STEPS_PER_TYPE = 1e9;

const { compare: compareNames } = new Intl.Collator(undefined, { numeric: true, sensitivity: 'base' });

/** Returns the indexes of `measurements` in order. Keys are copied first, so no comparison visits a record. */
type IndexSorter = (measurements: Measurement[], sign: number) => number[];

const sortIndexesByName: IndexSorter = (measurements, sign) => {
  const names = measurements.map(({ name }) => name);
  return [...names.keys()].sort((first, second) => sign * compareNames(names[first], names[second]));
};

const sortIndexesByDate: IndexSorter = (measurements, sign) => {
  const timesMs = measurements.map(({ createdAt }) => sign * Date.parse(createdAt));
  return [...timesMs.keys()].sort(
    (first, second) =>
      timesMs[first] - timesMs[second] || compareNames(measurements[first].name, measurements[second].name),
  );
};

/**
 * Square meters and meters do not compare, so areas come first, then distances, then markers. Type, size and
 * index are packed into one integer, which sorts with no comparator calls.
 */
const sortIndexesBySize: IndexSorter = (measurements, sign) => {
  const keys = Float64Array.from(measurements, ({ type, areaM2, lengthM }, index) => {
    const sizeSteps = Math.round(sign * Math.log1p(areaM2 ?? lengthM ?? 0) * SIZE_STEPS_PER_LOG_UNIT);
    return (
      ((MEASUREMENT_TYPES.indexOf(type) + 1) * SIZE_STEPS_PER_TYPE + sizeSteps) * measurements.length + index
    );
  });
  return Array.from(keys.sort(), (key) => key % measurements.length);
};

const ORDERINGS: Record<SortOrder, [sortIndexes: IndexSorter, sign: number]> = {
  newest: [sortIndexesByDate, -1],
  oldest: [sortIndexesByDate, 1],
  nameAscending: [sortIndexesByName, 1],
  nameDescending: [sortIndexesByName, -1],
  largest: [sortIndexesBySize, -1],
  smallest: [sortIndexesBySize, 1],
};

export function sortMeasurements(measurements: Measurement[], order: SortOrder): Measurement[] {
  const [sortIndexes, sign] = ORDERINGS[order];
  return sortIndexes(measurements, sign).map((index) => measurements[index]);
}
