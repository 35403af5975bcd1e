import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRuntime } from '@/screens/contexts/RuntimeContext';
import { resolveColorHex } from '@/src/domain/measurements/groups';
import { useAppSelector } from '@/src/hooks/useAppSelector';
import { useFormatter } from '@/src/hooks/useFormatter';
import { describeSource } from '@/src/i18n/describeMeasurements';
import { commonStyles } from '@/src/styles/commonStyles';
import { COLORS, SPACING } from '@/src/styles/tokens';
import type { Measurement } from '@/src/types/measurement';

import { AppText } from '../AppText';
import { ShapeThumbnail } from '../ShapeThumbnail';
import { Touchable } from '../Touchable';
import { SelectionMark } from './SelectionMark';

type MeasurementRowProps = {
  measurement: Measurement;
  /** Undefined outside batch mode. */
  isSelected: boolean | undefined;
  onPress: (measurement: Measurement) => void;
};

export const MeasurementRow = memo(function MeasurementRow({
  measurement,
  isSelected,
  onPress,
}: MeasurementRowProps): ReactElement {
  const { clock } = useRuntime().services;
  const formatter = useFormatter();
  const colorHex = useAppSelector((state) => resolveColorHex(state.groups, measurement));
  const value = formatter.formatMainValue(measurement);
  const date = formatter.formatRelativeDate(measurement.createdAt, clock.getTimeMs());
  const isMarker = measurement.type === 'marker';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      style={[commonStyles.card, commonStyles.row, styles.row, isSelected && styles.selected]}
      onPress={() => onPress(measurement)}
    >
      {isSelected !== undefined && <SelectionMark isSelected={isSelected} />}
      <ShapeThumbnail shape={measurement} colorHex={colorHex} />
      <View style={commonStyles.fill}>
        <View style={commonStyles.row}>
          <AppText testID="measurement-name" variant="value" numberOfLines={1} style={commonStyles.fill}>
            {measurement.name}
          </AppText>
          {!isMarker && <AppText variant="strong">{value}</AppText>}
        </View>
        <AppText
          variant="caption"
          tone="muted"
          numberOfLines={1}
        >{`${isMarker ? value : describeSource(measurement)} · ${date}`}</AppText>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { gap: SPACING.sm + 2, padding: SPACING.md, marginBottom: SPACING.sm },
  selected: { borderColor: COLORS.primary },
});
