import type { ReactElement } from 'react';

import type { Unit } from '@/src/domain/units/units';
import { translate } from '@/src/i18n/translate';
import { AREA_UNITS, LENGTH_UNITS, type DisplayUnits } from '@/src/types/settings';

import { SegmentedField } from './SegmentedControl';

type UnitFieldsProps = {
  units: DisplayUnits;
  hasAreaUnit?: boolean;
  onChange: (changes: Partial<DisplayUnits>) => void;
};

function getUnitSymbol(unit: Unit): string {
  return translate(`units.symbols.${unit}`);
}

export function UnitFields({ units, hasAreaUnit = true, onChange }: UnitFieldsProps): ReactElement {
  return (
    <>
      {hasAreaUnit && (
        <SegmentedField
          label={translate('settings.areaUnit')}
          options={AREA_UNITS}
          value={units.areaUnit}
          getOptionLabel={getUnitSymbol}
          onChange={(areaUnit) => onChange({ areaUnit })}
        />
      )}
      <SegmentedField
        label={translate('settings.lengthUnit')}
        options={LENGTH_UNITS}
        value={units.lengthUnit}
        getOptionLabel={getUnitSymbol}
        onChange={(lengthUnit) => onChange({ lengthUnit })}
      />
    </>
  );
}
