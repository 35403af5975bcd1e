import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, RADII, SPACING } from '@/src/styles/tokens';

import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';

export function Badge({ label, icon }: { label: string; icon?: IconName }): ReactElement {
  return (
    <View style={styles.badge}>
      {icon && <AppIcon name={icon} size={12} color={COLORS.ink} />}
      <AppText variant="label" style={styles.badgeLabel}>
        {label}
      </AppText>
    </View>
  );
}

/** Marks the corner of a control that needs Premium. */
export function LockMark(): ReactElement {
  return (
    <View style={styles.lockMark}>
      <AppIcon name="lock-closed" size={10} color={COLORS.ink} />
    </View>
  );
}

/** The outline keeps a white swatch visible on a card and a black one on a sheet. */
export function ColorSwatch({ colorHex, size = 14 }: { colorHex: string; size?: number }): ReactElement {
  return <View style={[styles.swatch, { width: size, height: size, backgroundColor: colorHex }]} />;
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADII.full,
    backgroundColor: COLORS.warning,
  },
  badgeLabel: { color: COLORS.ink, fontWeight: '700' },
  lockMark: {
    position: 'absolute',
    top: SPACING.xs,
    right: SPACING.xs,
    padding: 3,
    borderRadius: RADII.full,
    backgroundColor: COLORS.warning,
  },
  swatch: { borderRadius: RADII.full, borderColor: COLORS.swatchOutline, borderWidth: 1 },
});
