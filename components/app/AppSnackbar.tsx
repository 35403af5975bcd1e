import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Snackbar } from 'react-native-paper';

import type { UndoCommand } from '@/services/commandContext';
import { describeFailure } from '@/services/commandErrors';
import { translate } from '@/src/i18n/translate';
import { COLORS, RADII, SIZES } from '@/src/styles/tokens';

const MIN_DURATION_MS = 3_000;
const READING_MS_PER_CHARACTER = 70;
const UNDO_DURATION_MS = 10_000;

/** The header and the snackbar itself must fit above a tall sheet's clearance. */
const MIN_SPACE_ABOVE = 180;

export type SnackbarMessage = { key: number; text: string; undoCommand?: UndoCommand };

type AppSnackbarProps = {
  message: SnackbarMessage;
  clearance: number;
  onUndoFailure: (text: string) => void;
  onDismiss: () => void;
};

export function AppSnackbar({
  message: { text, undoCommand },
  clearance,
  onUndoFailure,
  onDismiss,
}: AppSnackbarProps): ReactElement {
  const { height } = useWindowDimensions();

  function handleUndo(): void {
    try {
      undoCommand?.();
    } catch (error) {
      onUndoFailure(describeFailure(error));
    }
  }

  return (
    <Snackbar
      visible
      role="alert"
      // A message without a button must not swallow a tap on the map beneath it.
      pointerEvents={undoCommand ? 'auto' : 'none'}
      duration={
        undoCommand ? UNDO_DURATION_MS : Math.max(MIN_DURATION_MS, text.length * READING_MS_PER_CHARACTER)
      }
      action={
        undoCommand && { label: translate('common.undo'), contentStyle: styles.action, onPress: handleUndo }
      }
      wrapperStyle={[styles.wrapper, { bottom: Math.min(clearance, height - MIN_SPACE_ABOVE) }]}
      style={styles.snackbar}
      onDismiss={onDismiss}
    >
      {text}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { maxWidth: SIZES.panelWidth, alignSelf: 'center', paddingBottom: 0 },
  snackbar: { borderRadius: RADII.card, borderColor: COLORS.outlineOnDark, borderWidth: 1 },
  action: { minHeight: SIZES.touchTarget },
});
