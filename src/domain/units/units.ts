import type { AreaUnit, DisplayUnits, LengthUnit, UnitSystem } from '@/src/types/settings';

export type Unit = AreaUnit | LengthUnit;

/** `size` is in square meters or meters. `companion` is shown beside the unit. */
const UNITS: Record<Unit, { size: number; companion: Unit }> = {
  m2: { size: 1, companion: 'ha' },
  ha: { size: 10_000, companion: 'm2' },
  km2: { size: 1_000_000, companion: 'ha' },
  ft2: { size: 0.09290304, companion: 'acre' },
  acre: { size: 4_046.8564224, companion: 'ft2' },
  mi2: { size: 2_589_988.11, companion: 'acre' },
  m: { size: 1, companion: 'km' },
  km: { size: 1_000, companion: 'm' },
  ft: { size: 0.3048, companion: 'mi' },
  mi: { size: 1_609.344, companion: 'ft' },
};

/** The smallest value that does not display as 0.00. */
const MIN_DISPLAYED_VALUE = 0.005;

/** The preferred units after the user switches to a unit system. */
export const SYSTEM_UNITS: Record<UnitSystem, DisplayUnits> = {
  metric: { areaUnit: 'm2', lengthUnit: 'm' },
  imperial: { areaUnit: 'acre', lengthUnit: 'ft' },
};

/** Converts square meters to an area unit, or meters to a length unit. */
export function convertToUnit(siValue: number, unit: Unit): number {
  return siValue / UNITS[unit].size;
}

export function getCompanionUnit(unit: Unit): Unit {
  return UNITS[unit].companion;
}

/** The next smaller unit of the same system, or `unit` itself when it is the smallest. */
export function getSmallerUnit(unit: Unit): Unit {
  const { size, companion } = UNITS[unit];
  return UNITS[companion].size < size ? companion : unit;
}

/** Steps down from `unit` while a nonzero `siValue` would display as 0.00. */
export function selectReadableUnit(siValue: number, unit: Unit): Unit {
  const smallerUnit = getSmallerUnit(unit);
  const isReadable = siValue === 0 || convertToUnit(siValue, unit) >= MIN_DISPLAYED_VALUE;
  return isReadable || smallerUnit === unit ? unit : selectReadableUnit(siValue, smallerUnit);
}
