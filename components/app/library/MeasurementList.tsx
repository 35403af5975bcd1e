import { FlashList } from '@shopify/flash-list';
import { memo, useCallback, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { groupMeasurements, type GroupSection } from '@/src/domain/measurements/groupMeasurements';
import { useAppNavigation } from '@/src/hooks/useAppNavigation';
import { useAppSelector } from '@/src/hooks/useAppSelector';
import { LIST_KEYBOARD_OPTIONS } from '@/src/keyboard/keyboardPolicy';
import { commonStyles } from '@/src/styles/commonStyles';
import { SPACING } from '@/src/styles/tokens';
import type { Measurement } from '@/src/types/measurement';

import { GroupHeader } from './GroupHeader';
import { MeasurementRow } from './MeasurementRow';
import type { BatchSelection } from './useBatchSelection';

type ListItem = GroupSection | Measurement;

/** FlashList would otherwise follow the first visible row to its new position after a sort. */
const SCROLL_ANCHORING = { disabled: true };

type MeasurementListProps = { measurements: Measurement[]; isGrouped: boolean; selection: BatchSelection };

export const MeasurementList = memo(function MeasurementList({
  measurements,
  isGrouped,
  selection,
}: MeasurementListProps): ReactElement {
  const navigation = useAppNavigation();
  const groups = useAppSelector((state) => state.groups);
  const { isActive, toggleMeasurements } = selection;

  const items = useMemo((): ListItem[] => {
    if (!isGrouped) return measurements;
    return groupMeasurements(measurements, groups)
      .filter((section) => section.measurements.length > 0)
      .flatMap((section) => [section, ...section.measurements]);
  }, [measurements, groups, isGrouped]);

  const handlePress = useCallback(
    (measurement: Measurement) =>
      isActive
        ? toggleMeasurements([measurement])
        : navigation.navigate('Detail', { measurementId: measurement.id }),
    [isActive, toggleMeasurements, navigation],
  );

  return (
    <FlashList
      {...LIST_KEYBOARD_OPTIONS}
      testID="measurement-list"
      data={items}
      keyExtractor={(item) => ('group' in item ? item.group.id : item.id)}
      getItemType={(item) => ('group' in item ? 'header' : 'row')}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      contentContainerStyle={isGrouped ? styles.groupedContent : styles.flatContent}
      renderItem={({ item }) => (
        <View style={[commonStyles.page, styles.item]}>
          {'group' in item ? (
            <GroupHeader section={item} selection={selection} />
          ) : (
            <MeasurementRow
              measurement={item}
              isSelected={isActive ? selection.includesAll([item]) : undefined}
              onPress={handlePress}
            />
          )}
        </View>
      )}
    />
  );
});

const styles = StyleSheet.create({
  groupedContent: { paddingBottom: SPACING.sm },
  flatContent: { paddingVertical: SPACING.sm },
  item: { paddingVertical: 0 },
});
