import type { MeasurementType } from '@/src/types/geometry';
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

type Comparator = (first: Measurement, second: Measurement) => number;

/** Square meters and meters do not compare, so a sort by size keeps the types apart. */
const TYPE_RANKS: Record<MeasurementType, number> = { area: 0, distance: 1, marker: 2 };

const nameCollator = new Intl.Collator(undefined, { numeric: true, sensitivity: 'base' });

const compareTypes: Comparator = (first, second) => TYPE_RANKS[first.type] - TYPE_RANKS[second.type];
const compareNames: Comparator = (first, second) => nameCollator.compare(first.name, second.name);
const compareDates: Comparator = (first, second) =>
  Number(first.createdAt > second.createdAt) - Number(first.createdAt < second.createdAt);

export const compareSizes: Comparator = (first, second) =>
  (first.areaM2 ?? first.lengthM ?? 0) - (second.areaM2 ?? second.lengthM ?? 0);

const COMPARATORS: Record<SortOrder, Comparator> = {
  newest: (first, second) => compareDates(second, first) || compareNames(first, second),
  oldest: (first, second) => compareDates(first, second) || compareNames(first, second),
  nameAscending: compareNames,
  nameDescending: (first, second) => compareNames(second, first),
  largest: (first, second) => compareTypes(first, second) || compareSizes(second, first),
  smallest: (first, second) => compareTypes(first, second) || compareSizes(first, second),
};

export function sortMeasurements(measurements: Measurement[], order: SortOrder): Measurement[] {
  return [...measurements].sort(COMPARATORS[order]);
}
