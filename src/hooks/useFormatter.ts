import { weakMapMemoize } from '@reduxjs/toolkit';

import { useRuntime } from '@/screens/contexts/RuntimeContext';
import { createFormatter, type Formatter } from '@/src/i18n/createFormatter';
import type { AreaUnit, DisplayUnits, LengthUnit } from '@/src/types/settings';

import { useAppSelector } from './useAppSelector';

const getFormatter = weakMapMemoize((locale: string, areaUnit: AreaUnit, lengthUnit: LengthUnit) =>
  createFormatter(locale, { areaUnit, lengthUnit }),
);

/** Formats in the device's locale and the preferred units, except those in `unitOverride`. */
export function useFormatter(unitOverride?: Partial<DisplayUnits>): Formatter {
  const { locale } = useRuntime().services.device;
  const { areaUnit, lengthUnit } = { ...useAppSelector((state) => state.settings), ...unitOverride };
  return getFormatter(locale, areaUnit, lengthUnit);
}
