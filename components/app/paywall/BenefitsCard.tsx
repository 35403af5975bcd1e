import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRuntime } from '@/screens/contexts/RuntimeContext';
import { FREE_MEASUREMENT_LIMIT } from '@/src/constants/limits';
import { hasUnsavedWork } from '@/src/domain/recording/draftView';
import { useIsCompact } from '@/src/hooks/useIsCompact';
import { useObservable } from '@/src/hooks/useObservable';
import { translate } from '@/src/i18n/translate';
import { commonStyles } from '@/src/styles/commonStyles';
import { COLORS, RADII, SIZES, SPACING } from '@/src/styles/tokens';
import type { StackParameters } from '@/src/types/navigation';

import { AppIcon } from '../AppIcon';
import { AppText } from '../AppText';
import { ReadoutCard } from '../Readout';

const BENEFITS = [
  { action: 'save', icon: 'infinite' },
  { action: 'editTools', icon: 'splitTool' },
  { action: 'groups', icon: 'color-palette-outline' },
  { action: 'batch', icon: 'checkmark-done' },
] as const;

/** Names the locked action and lists what Premium adds. */
export function BenefitsCard({ action: lockedAction }: StackParameters['Paywall']): ReactElement {
  const hasDraft = useObservable(useRuntime().drafts.view, hasUnsavedWork);
  const isCompact = useIsCompact();
  return (
    <ReadoutCard>
      {!isCompact && (
        <View style={[commonStyles.centered, styles.crown]}>
          <AppIcon name="premium" size={26} color={COLORS.ink} />
        </View>
      )}
      <View>
        <AppText role="heading" variant={isCompact ? 'value' : 'headline'}>
          {translate(`paywall.headlines.${lockedAction}`, { limit: FREE_MEASUREMENT_LIMIT })}
        </AppText>
        <AppText variant="caption" tone="muted">
          {translate(hasDraft ? 'paywall.draftIsSafe' : 'paywall.recordsAreSafe')}
        </AppText>
      </View>
      {BENEFITS.map(({ action, icon }) => (
        <View key={action} style={commonStyles.row}>
          <AppIcon name={icon} size={isCompact ? 16 : 20} tone="accent" />
          <AppText variant={isCompact ? 'caption' : 'body'} style={commonStyles.fill}>
            {translate(`paywall.benefits.${action}`)}
          </AppText>
        </View>
      ))}
    </ReadoutCard>
  );
}

const styles = StyleSheet.create({
  crown: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    marginTop: SPACING.xs,
    borderRadius: RADII.control,
    backgroundColor: COLORS.warning,
  },
});
