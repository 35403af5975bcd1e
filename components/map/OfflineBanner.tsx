import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppIcon } from '@/components/app/AppIcon';
import { AppText } from '@/components/app/AppText';
import { translate } from '@/src/i18n/translate';
import { commonStyles } from '@/src/styles/commonStyles';
import { COLORS, RADII, SPACING } from '@/src/styles/tokens';

/** The height at the top of the map that the banner needs, with a margin. */
export const OFFLINE_BANNER_INSET = 58;

export function OfflineBanner(): ReactElement {
  return (
    <View role="status" style={[commonStyles.row, styles.banner]}>
      <AppIcon name="cloud-offline" size={16} />
      <AppText variant="strong">{translate('map.offline')}</AppText>
      <AppText variant="caption" numberOfLines={1} style={commonStyles.shrink}>
        {translate('map.offlineHint')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  // Below the status chip and left of the map buttons.
  banner: {
    position: 'absolute',
    top: 20,
    left: SPACING.sm,
    maxWidth: '78%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.full,
    backgroundColor: COLORS.warning,
    pointerEvents: 'none',
  },
});
