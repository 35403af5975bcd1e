import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { estimateAreaMarginM2 } from '@/src/domain/recording/estimateAreaMarginM2';
import { useAppSelector } from '@/src/hooks/useAppSelector';
import { useFormatter } from '@/src/hooks/useFormatter';
import { translate } from '@/src/i18n/translate';
import { SPACING } from '@/src/styles/tokens';
import type { Measurement } from '@/src/types/measurement';
import type { DisplayUnits } from '@/src/types/settings';

import { AccuracyNotices } from '../AccuracyNotices';
import { AppButton, TextButton } from '../AppButton';
import { AppSheet } from '../AppSheet';
import { AppText } from '../AppText';
import { MainFigure, ReadoutCard, ReadoutCells } from '../Readout';
import { formatShapeFigure, listShapeCells } from '../shapeReadout';
import { UnitFields } from '../UnitFields';

type ValuesCardProps = {
  measurement: Measurement;
  unitOverride: Partial<DisplayUnits>;
  onUnitOverrideChange: (unitOverride: Partial<DisplayUnits>) => void;
};

export function ValuesCard({
  measurement,
  unitOverride,
  onUnitOverrideChange,
}: ValuesCardProps): ReactElement {
  const settings = useAppSelector((state) => state.settings);
  const formatter = useFormatter(unitOverride);
  const [isChoosingUnits, setIsChoosingUnits] = useState(false);
  const { type, areaM2 } = measurement;
  const marginM2 = useMemo(
    () => (measurement.type === 'area' ? estimateAreaMarginM2(measurement) : null),
    [measurement],
  );
  const marginCells =
    marginM2 === null
      ? []
      : [
          {
            label: translate('values.margin'),
            value: translate('values.plusOrMinus', { value: formatter.formatArea(marginM2) }),
          },
        ];

  return (
    <>
      <ReadoutCard>
        <MainFigure
          label={translate(`values.${type}`)}
          figure={formatShapeFigure(measurement, measurement, formatter)}
        />
        {type !== 'marker' && (
          <>
            <View style={styles.unitsButton}>
              <TextButton
                label={translate('settings.units')}
                icon="swap-horizontal"
                onPress={() => setIsChoosingUnits(true)}
              />
            </View>
            <ReadoutCells cells={listShapeCells(measurement, measurement, formatter, marginCells)} />
          </>
        )}
        {marginM2 !== null && (
          <AppText variant="caption" tone="muted">
            {translate('detail.marginHint')}
          </AppText>
        )}
      </ReadoutCard>
      <AccuracyNotices shape={measurement} areaM2={areaM2} marginM2={marginM2} formatter={formatter} />
      {isChoosingUnits && (
        <AppSheet title={translate('detail.unitsTitle')} onClose={() => setIsChoosingUnits(false)}>
          <UnitFields
            units={{ ...settings, ...unitOverride }}
            hasAreaUnit={type === 'area'}
            onChange={(changes) => onUnitOverrideChange({ ...unitOverride, ...changes })}
          />
          <AppText variant="caption" tone="muted">
            {translate('detail.unitsHint')}
          </AppText>
          <AppButton label={translate('common.done')} onPress={() => setIsChoosingUnits(false)} />
        </AppSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  unitsButton: { position: 'absolute', top: -SPACING.xs, right: SPACING.sm },
});
