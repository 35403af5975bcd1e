import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { commonStyles } from '@/src/styles/commonStyles';
import { COLORS, RADII, SPACING } from '@/src/styles/tokens';

import { TextButton } from './AppButton';
import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';
import { DarkSurface, type Tone } from './palette';

type NoticeProps = {
  icon: IconName;
  tone?: Tone;
  title?: string;
  body?: string;
  action?: { label: string; onPress: () => void };
};

/** A lasting message with its remedy. */
export function Notice({ icon, tone = 'warning', title, body, action }: NoticeProps): ReactElement {
  return (
    <DarkSurface aria-live="polite" style={[commonStyles.row, styles.notice, action && styles.withAction]}>
      <AppIcon name={icon} tone={tone} />
      <View style={commonStyles.fill}>
        {title !== undefined && <AppText variant="strong">{title}</AppText>}
        {body !== undefined && (
          <AppText variant="caption" tone={title === undefined ? 'default' : 'muted'}>
            {body}
          </AppText>
        )}
      </View>
      {action && (
        <View style={styles.action}>
          <TextButton {...action} />
        </View>
      )}
    </DarkSurface>
  );
}

const styles = StyleSheet.create({
  notice: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    backgroundColor: COLORS.ink,
    borderColor: COLORS.dividerOnDark,
    borderWidth: 1,
    borderRadius: RADII.card,
  },
  action: { maxWidth: '30%', marginVertical: -SPACING.sm },
  withAction: { paddingRight: SPACING.xs },
});
