import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Dialog } from 'react-native-paper';

import type { DialogRequest } from '@/screens/contexts/FeedbackContext';
import { translate } from '@/src/i18n/translate';
import { SPACING } from '@/src/styles/tokens';

import { TextButton } from './AppButton';
import { AppText } from './AppText';

const MAX_DIALOG_WIDTH = 358;

type AppDialogProps = { request: DialogRequest; onClose: () => void };

export function AppDialog({
  request: { title, body, cancelLabel, actions },
  onClose,
}: AppDialogProps): ReactElement {
  const width = Math.min(MAX_DIALOG_WIDTH, useWindowDimensions().width - 2 * SPACING.lg);
  return (
    <Dialog visible style={[styles.dialog, { width }]} onDismiss={onClose}>
      <View role="alertdialog" aria-label={title} style={styles.content}>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        <AppText tone="muted">{body}</AppText>
        <View style={styles.actions}>
          <TextButton label={cancelLabel ?? translate('common.cancel')} tone="muted" onPress={onClose} />
          {actions.map(({ label, isDestructive, onPress }) => (
            <TextButton
              key={label}
              label={label}
              tone={isDestructive ? 'danger' : 'accent'}
              onPress={() => {
                onClose();
                onPress();
              }}
            />
          ))}
        </View>
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  dialog: { marginHorizontal: 0, alignSelf: 'center' },
  content: { paddingHorizontal: SPACING.xl, paddingBottom: SPACING.md, gap: SPACING.sm },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    marginTop: SPACING.sm,
    marginRight: -SPACING.sm,
  },
});
