import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppNavigation } from '@/src/hooks/useAppNavigation';
import { translate } from '@/src/i18n/translate';
import { commonStyles } from '@/src/styles/commonStyles';
import { COLORS, RADII, SIZES, SPACING } from '@/src/styles/tokens';

import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';
import { DarkSurface } from './palette';
import { Touchable, type TouchableProps } from './Touchable';

export function HeaderBar({ children }: PropsWithChildren): ReactElement {
  const { top } = useSafeAreaInsets();
  return <DarkSurface style={[styles.bar, { paddingTop: top + SPACING.sm + 2 }]}>{children}</DarkSurface>;
}

type AppHeaderProps = { title: string; titleIndicator?: ReactNode; left?: ReactNode; right?: ReactNode };

export function AppHeader({ title, titleIndicator, left, right }: AppHeaderProps): ReactElement {
  return (
    <HeaderBar>
      <View style={styles.side}>{left}</View>
      <View style={[commonStyles.row, commonStyles.shrink]}>
        {titleIndicator}
        <AppText role="heading" variant="title" numberOfLines={1} style={commonStyles.shrink}>
          {title}
        </AppText>
      </View>
      <View style={[styles.side, styles.rightSide]}>{right}</View>
    </HeaderBar>
  );
}

/** Shows `icon`, or the label when there is none. */
export function HeaderButton({
  label,
  icon,
  ...touchableProps
}: TouchableProps & { label: string; icon?: IconName }): ReactElement {
  return (
    <Touchable
      aria-label={label}
      style={[commonStyles.centered, styles.button, !icon && styles.textButton]}
      {...touchableProps}
    >
      {icon ? (
        <AppIcon name={icon} />
      ) : (
        <AppText variant="strong" numberOfLines={1}>
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

export function BackButton({ isClose = false }: { isClose?: boolean }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <HeaderButton
      label={translate(isClose ? 'common.close' : 'common.back')}
      icon={isClose ? 'close' : 'chevron-back'}
      onPress={() => navigation.goBack()}
    />
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm + 2,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
    backgroundColor: COLORS.chrome,
    borderBottomColor: COLORS.accent,
    borderBottomWidth: 3,
  },
  side: {
    flexGrow: 1,
    flexBasis: 0,
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
  },
  rightSide: { justifyContent: 'flex-end' },
  button: {
    backgroundColor: COLORS.controlOnDark,
    borderColor: COLORS.controlOutlineOnDark,
    borderWidth: 1,
    borderRadius: RADII.control,
  },
  textButton: { paddingHorizontal: SPACING.sm + 2 },
});
