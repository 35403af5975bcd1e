import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { COLORS, RADII, SIZES, SPACING } from '@/src/styles/tokens';

import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';
import { DarkSurface, type Tone } from './palette';
import { Touchable, type TouchableProps } from './Touchable';

type LabeledProps = Omit<TouchableProps, 'style'> & { label: string; icon?: IconName };

type AppButtonProps = LabeledProps & { isSecondary?: boolean; isLarge?: boolean; isLoading?: boolean };

export function AppButton({
  label,
  icon,
  isSecondary,
  isLarge,
  isLoading,
  ...touchableProps
}: AppButtonProps): ReactElement {
  return (
    <DarkSurface style={styles.container}>
      <Touchable
        style={[styles.content, styles.filled, isSecondary && styles.secondary, isLarge && styles.large]}
        {...touchableProps}
      >
        {isLoading ? (
          <ActivityIndicator aria-hidden size={18} color={COLORS.white} />
        ) : (
          icon && <AppIcon name={icon} size={20} />
        )}
        <AppText variant="value" numberOfLines={1}>
          {label}
        </AppText>
      </Touchable>
    </DarkSurface>
  );
}

export function TextButton({
  label,
  icon,
  tone = 'accent',
  ...touchableProps
}: LabeledProps & { tone?: Tone }): ReactElement {
  return (
    <Touchable style={styles.content} {...touchableProps}>
      {icon && <AppIcon name={icon} size={18} tone={tone} />}
      <AppText variant="strong" tone={tone} style={styles.textLabel}>
        {label}
      </AppText>
    </Touchable>
  );
}

/** Holds `AppButton`s side by side, and wraps them when large text leaves no room. */
export function ButtonRow({ children }: PropsWithChildren): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.card,
  },
  filled: { minHeight: SIZES.button, paddingHorizontal: SPACING.md, backgroundColor: COLORS.primary },
  textLabel: { flexShrink: 1, textAlign: 'center' },
  secondary: { backgroundColor: COLORS.dividerOnDark },
  large: { minHeight: SIZES.largeButton },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
