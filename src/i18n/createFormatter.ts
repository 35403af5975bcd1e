import {
  convertToUnit,
  getCompanionUnit,
  getSmallerUnit,
  selectReadableUnit,
  type Unit,
} from '@/src/domain/units/units';
import type { Coordinate, Shape } from '@/src/types/geometry';
import type { ShapeValues } from '@/src/types/measurement';
import type { DisplayUnits } from '@/src/types/settings';

import { translate } from './translate';

/** A readout's main figure, with the same quantity in the companion unit. */
export type Figure = { value: string; unit: string; companion: string };

export type Formatter = {
  formatArea: (areaM2: number) => string;
  /** In the system's small unit, for a correction beside a larger area. */
  formatSmallArea: (areaM2: number) => string;
  formatLength: (lengthM: number) => string;
  /** Whole meters or feet. */
  formatAccuracy: (accuracyM: number) => string;
  formatAreaFigure: (areaM2: number) => Figure;
  formatLengthFigure: (lengthM: number) => Figure;
  /** The area, the length or the coordinates, by type. */
  formatMainValue: (measurement: Shape & ShapeValues) => string;
  formatCount: (count: number) => string;
  formatDate: (timestamp: string) => string;
  formatDateTime: (timestamp: string) => string;
  /** Today, Yesterday, or the date with its year only when that is not the current year. */
  formatRelativeDate: (timestamp: string, nowMs: number) => string;
};

/** Uses a decimal point in every locale, so that other map apps accept the text. */
export function formatCoordinate({ lat, lon }: Coordinate): string {
  return `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
}

/** `m:ss`, or `h:mm:ss` from one hour. */
export function formatDuration(durationMs: number): string {
  const totalSeconds = Math.floor(durationMs / 1_000);
  const hours = Math.floor(totalSeconds / 3_600);
  return [...(hours > 0 ? [hours] : []), Math.floor(totalSeconds / 60) % 60, totalSeconds % 60]
    .map((part, index) => String(part).padStart(index === 0 ? 1 : 2, '0'))
    .join(':');
}

/** Creating `Intl` formatters is slow on a phone, so callers keep the result. */
export function createFormatter(locale: string, { areaUnit, lengthUnit }: DisplayUnits): Formatter {
  const decimalFormat = new Intl.NumberFormat(locale, { minimumFractionDigits: 2, maximumFractionDigits: 2 });
  const integerFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 0 });
  const dayOptions = { day: 'numeric', month: 'short' } as const;
  const dayFormat = new Intl.DateTimeFormat(locale, dayOptions);
  const dateFormat = new Intl.DateTimeFormat(locale, { ...dayOptions, year: 'numeric' });
  const dateTimeFormat = new Intl.DateTimeFormat(locale, {
    ...dayOptions,
    year: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
  });
  const symbols: Partial<Record<Unit, string>> = {};

  const getSymbol = (unit: Unit): string => (symbols[unit] ??= translate(`units.symbols.${unit}`));
  const formatInUnit = (siValue: number, unit: Unit, numberFormat = decimalFormat): string =>
    `${numberFormat.format(convertToUnit(siValue, unit))} ${getSymbol(unit)}`;
  const formatArea = (areaM2: number): string => formatInUnit(areaM2, selectReadableUnit(areaM2, areaUnit));
  const formatLength = (lengthM: number): string =>
    formatInUnit(lengthM, selectReadableUnit(lengthM, lengthUnit));

  function formatFigure(siValue: number, preferredUnit: Unit): Figure {
    const unit = selectReadableUnit(siValue, preferredUnit);
    const companionUnit = getCompanionUnit(unit);
    return {
      value: decimalFormat.format(convertToUnit(siValue, unit)),
      unit: getSymbol(unit),
      companion:
        selectReadableUnit(siValue, companionUnit) === companionUnit
          ? formatInUnit(siValue, companionUnit)
          : '',
    };
  }

  return {
    formatArea,
    formatLength,
    formatSmallArea: (areaM2) => formatInUnit(areaM2, getSmallerUnit(getSmallerUnit(areaUnit))),
    formatAccuracy: (accuracyM) => formatInUnit(accuracyM, getSmallerUnit(lengthUnit), integerFormat),
    formatAreaFigure: (areaM2) => formatFigure(areaM2, areaUnit),
    formatLengthFigure: (lengthM) => formatFigure(lengthM, lengthUnit),
    formatMainValue({ areaM2, lengthM, points }) {
      if (areaM2 !== null) return formatArea(areaM2);
      return lengthM !== null ? formatLength(lengthM) : formatCoordinate(points[0]);
    },
    formatCount: (count) => integerFormat.format(count),
    formatDate: (timestamp) => dateFormat.format(new Date(timestamp)),
    formatDateTime: (timestamp) => dateTimeFormat.format(new Date(timestamp)),
    formatRelativeDate(timestamp, nowMs) {
      const date = new Date(timestamp);
      const today = new Date(nowMs);
      const yesterday = new Date(today.getFullYear(), today.getMonth(), today.getDate() - 1);
      if (date.toDateString() === today.toDateString()) return translate('common.today');
      if (date.toDateString() === yesterday.toDateString()) return translate('common.yesterday');
      return (date.getFullYear() === today.getFullYear() ? dayFormat : dateFormat).format(date);
    },
  };
}
