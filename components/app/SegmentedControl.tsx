import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { commonStyles } from '@/src/styles/commonStyles';
import { COLORS, RADII, SPACING } from '@/src/styles/tokens';

import { AppText } from './AppText';
import { usePalette } from './palette';
import { Touchable } from './Touchable';

type SegmentedControlProps<Option extends string> = {
  label: string;
  options: readonly Option[];
  value: Option;
  getOptionLabel: (option: Option) => string;
  onChange: (option: Option) => void;
};

export function SegmentedControl<Option extends string>({
  label,
  options,
  value,
  getOptionLabel,
  onChange,
}: SegmentedControlProps<Option>): ReactElement {
  const palette = usePalette();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, { backgroundColor: palette.track }]}>
      {options.map((option) => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={option === value}
          style={styles.segment}
          onPress={() => onChange(option)}
        >
          <View
            style={[
              commonStyles.centered,
              styles.thumb,
              option === value && { backgroundColor: palette.selected },
            ]}
          >
            <AppText
              variant="strong"
              numberOfLines={1}
              style={option === value ? styles.selectedLabel : styles.label}
            >
              {getOptionLabel(option)}
            </AppText>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

/** A segmented control under its visible label. */
export function SegmentedField<Option extends string>(props: SegmentedControlProps<Option>): ReactElement {
  return (
    <View style={styles.field}>
      <AppText variant="strong">{props.label}</AppText>
      <SegmentedControl {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs + 2 },
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: RADII.control },
  segment: { flexGrow: 1, padding: 3, borderRadius: RADII.control },
  thumb: { flexGrow: 1, borderRadius: RADII.control - 2 },
  label: { fontWeight: '500' },
  selectedLabel: { color: COLORS.white },
});
