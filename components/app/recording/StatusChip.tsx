import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useRuntime } from '@/screens/contexts/RuntimeContext';
import { useFormatter } from '@/src/hooks/useFormatter';
import { useObservable } from '@/src/hooks/useObservable';
import { translate } from '@/src/i18n/translate';
import { commonStyles } from '@/src/styles/commonStyles';
import { COLORS, RADII, SPACING } from '@/src/styles/tokens';

import { AppIcon, type IconName } from '../AppIcon';
import { AppText } from '../AppText';
import { DarkSurface, type Tone } from '../palette';

const CHIP_ICONS = {
  good: { name: 'cellular', tone: 'success' },
  weak: { name: 'warning', tone: 'warning' },
  waiting: { name: 'time-outline', tone: 'muted' },
  lost: { name: 'alert-circle', tone: 'danger' },
  unavailable: { name: 'gpsOff', tone: 'muted' },
  paused: { name: 'pause', tone: 'warning' },
} satisfies Record<string, { name: IconName; tone: Tone }>;

/** The GPS status, across the header's border. */
export function StatusChip({ isPaused = false }: { isPaused?: boolean }): ReactElement {
  const { access, signal, latestFix } = useObservable(useRuntime().location.status);
  const accuracy = useFormatter().formatAccuracy(latestFix?.accuracyM ?? 0);
  const gpsStatus = access === null || access === 'granted' ? signal : 'unavailable';
  const status = isPaused ? 'paused' : gpsStatus;
  return (
    <DarkSurface style={[commonStyles.row, styles.chip]}>
      <AppIcon {...CHIP_ICONS[status]} size={14} />
      <AppText variant="strong" maxFontSizeMultiplier={1.2} style={styles.label}>
        {translate(`location.chips.${status}`, { accuracy })}
      </AppText>
    </DarkSurface>
  );
}

const styles = StyleSheet.create({
  chip: {
    position: 'absolute',
    top: -16,
    height: 30,
    alignSelf: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    backgroundColor: COLORS.chrome,
    borderColor: COLORS.accent,
    borderWidth: 1,
    borderRadius: RADII.full,
    pointerEvents: 'none',
  },
  label: { fontSize: 13 },
});
