import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { FORM_KEYBOARD_OPTIONS } from '@/src/keyboard/keyboardPolicy';
import { commonStyles } from '@/src/styles/commonStyles';
import { COLORS, RADII, SPACING } from '@/src/styles/tokens';

import { AppButton } from './AppButton';
import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';

type EmptyStateProps = {
  icon: IconName;
  title: string;
  body: string;
  action: { label: string; icon?: IconName; onPress: () => void };
};

export function EmptyState({ icon, title, body, action }: EmptyStateProps): ReactElement {
  return (
    <ScrollView {...FORM_KEYBOARD_OPTIONS} contentContainerStyle={[commonStyles.centered, styles.container]}>
      <View style={[commonStyles.centered, styles.disc]}>
        <AppIcon name={icon} size={40} color={COLORS.primary} />
      </View>
      <AppText role="heading" variant="title" style={commonStyles.centeredText}>
        {title}
      </AppText>
      <AppText tone="muted" style={[commonStyles.centeredText, styles.body]}>
        {body}
      </AppText>
      <View style={styles.action}>
        <AppButton {...action} />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, padding: SPACING.xl, gap: SPACING.sm },
  disc: {
    width: 88,
    height: 88,
    marginBottom: SPACING.sm,
    borderRadius: RADII.full,
    backgroundColor: COLORS.accentTint,
  },
  action: { minWidth: 220, flexDirection: 'row' },
  body: { width: '100%', maxWidth: 320, marginBottom: SPACING.md },
});
