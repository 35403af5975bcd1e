import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { commonStyles } from '@/src/styles/commonStyles';
import { COLORS, RADII, SIZES, SPACING } from '@/src/styles/tokens';

import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';
import { DarkSurface } from './palette';
import { Touchable, type TouchableProps } from './Touchable';

export function Toolbar({ children }: PropsWithChildren): ReactElement {
  return (
    <DarkSurface role="toolbar" style={styles.toolbar}>
      {children}
    </DarkSurface>
  );
}

type ToolbarButtonProps = TouchableProps & { label: string; icon: IconName; isActive?: boolean };

export function ToolbarButton({
  label,
  icon,
  isActive,
  style,
  ...touchableProps
}: ToolbarButtonProps): ReactElement {
  return (
    <Touchable
      style={[commonStyles.centered, styles.button, isActive && styles.active, style]}
      {...touchableProps}
    >
      <AppIcon name={icon} />
      <AppText variant="label" maxFontSizeMultiplier={1.2} numberOfLines={1}>
        {label}
      </AppText>
    </Touchable>
  );
}

/** The toolbar's main action, with its icon beside its label. */
export function ToolbarMainButton({ label, icon, onPress }: ToolbarButtonProps): ReactElement {
  return (
    <Touchable style={[commonStyles.row, styles.button, styles.active, styles.main]} onPress={onPress}>
      <AppIcon name={icon} />
      <AppText variant="value">{label}</AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignSelf: 'center',
    maxWidth: '100%',
    padding: SPACING.xs,
    backgroundColor: COLORS.chrome,
    borderColor: COLORS.accent,
    borderWidth: 1,
    borderRadius: RADII.full,
  },
  button: {
    flexShrink: 1,
    minWidth: 58,
    minHeight: SIZES.button,
    paddingHorizontal: SPACING.sm + 2,
    borderRadius: RADII.full,
  },
  active: { backgroundColor: COLORS.primary },
  main: { paddingHorizontal: SPACING.xl, marginHorizontal: SPACING.xs },
});
