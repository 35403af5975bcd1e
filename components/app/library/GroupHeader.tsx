import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { GroupSection } from '@/src/domain/measurements/groupMeasurements';
import { useFormatter } from '@/src/hooks/useFormatter';
import { translate } from '@/src/i18n/translate';
import { commonStyles } from '@/src/styles/commonStyles';
import { RADII, SIZES, SPACING } from '@/src/styles/tokens';

import { AppText } from '../AppText';
import { ColorSwatch } from '../badges';
import { Touchable } from '../Touchable';
import { SelectionMark } from './SelectionMark';
import type { BatchSelection } from './useBatchSelection';

export function GroupHeader({
  section: { group, measurements, totalAreaM2 },
  selection,
}: {
  section: GroupSection;
  selection: BatchSelection;
}): ReactElement {
  const formatter = useFormatter();
  const count = formatter.formatCount(measurements.length);
  const summary = (
    <>
      <ColorSwatch colorHex={group.colorHex} />
      <AppText variant="strong" numberOfLines={1} style={commonStyles.fill}>
        {group.name}
      </AppText>
      <AppText variant="caption" tone="muted">
        {totalAreaM2 > 0 ? `${count} · ${formatter.formatArea(totalAreaM2)}` : count}
      </AppText>
    </>
  );
  if (!selection.isActive)
    return (
      <View accessible role="heading" style={[commonStyles.row, styles.header]}>
        {summary}
      </View>
    );

  const isSelected = selection.includesAll(measurements);
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={translate('library.selectGroup', { name: group.name })}
      style={[commonStyles.row, styles.header, styles.selectable]}
      onPress={() => selection.toggleMeasurements(measurements)}
    >
      <SelectionMark isSelected={isSelected} />
      {summary}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: SIZES.touchTarget, paddingHorizontal: 2 },
  selectable: { paddingLeft: SPACING.md + 1, borderRadius: RADII.control },
});
