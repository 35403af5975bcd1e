import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { commonStyles } from '@/src/styles/commonStyles';
import { COLORS, RADII, SIZES, SPACING } from '@/src/styles/tokens';

import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

type OptionRowProps = {
  title: string;
  description?: string;
  icon?: IconName;
  leading?: ReactNode;
  /** Makes the row a radio button. */
  isSelected?: boolean;
  disabled?: boolean;
  onPress: () => void;
};

/** One choice in a sheet. */
export function OptionRow({
  title,
  description,
  icon,
  leading,
  isSelected,
  disabled,
  onPress,
}: OptionRowProps): ReactElement {
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      disabled={disabled}
      style={[commonStyles.row, styles.row, isSelected && styles.selected]}
      onPress={onPress}
    >
      {icon && (
        <View style={[commonStyles.centered, styles.iconTile]}>
          <AppIcon name={icon} size={24} tone="accent" />
        </View>
      )}
      {leading}
      <View style={commonStyles.fill}>
        <AppText variant="value" numberOfLines={1}>
          {title}
        </AppText>
        {description !== undefined && (
          <AppText variant="caption" tone="muted">
            {description}
          </AppText>
        )}
      </View>
      {isSelected && <AppIcon name="checkmark-circle" tone="accent" />}
      {isSelected === undefined && <AppIcon name="chevron-forward" size={18} tone="muted" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.button,
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm + 2,
    backgroundColor: COLORS.ink,
    borderColor: COLORS.dividerOnDark,
    borderWidth: 1,
    borderRadius: RADII.card,
  },
  selected: { borderColor: COLORS.accentOnDark },
  iconTile: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    borderRadius: RADII.control,
    backgroundColor: COLORS.controlOnDark,
  },
});
