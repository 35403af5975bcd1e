import { useMemo, useState, type PropsWithChildren, type ReactElement } from 'react';
import { AccessibilityInfo, Keyboard, Platform } from 'react-native';

import { FeedbackContext, type DialogRequest, type Feedback } from '@/screens/contexts/FeedbackContext';

import { AppDialog } from './AppDialog';
import { AppSnackbar, type SnackbarMessage } from './AppSnackbar';
import { CoveredContent } from './SheetHost';

/** Hosts the app's one dialog and one snackbar, above every screen and sheet. */
export function FeedbackProvider({ children }: PropsWithChildren): ReactElement {
  const [message, setMessage] = useState<SnackbarMessage | null>(null);
  const [dialog, setDialog] = useState<DialogRequest | null>(null);
  const [reservations, setReservations] = useState<{ height: number }[]>([]);

  const feedback = useMemo(
    (): Feedback => ({
      showMessage(text, undoCommand) {
        Keyboard.dismiss();
        // iOS has no live regions.
        if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(text);
        setMessage((previous) => ({ key: (previous?.key ?? 0) + 1, text, undoCommand }));
      },
      showDialog(request) {
        Keyboard.dismiss();
        setDialog(request);
      },
      reserveBottomSpace(height) {
        const reservation = { height };
        setReservations((current) => [...current, reservation]);
        return () => setReservations((current) => current.filter((entry) => entry !== reservation));
      },
    }),
    [],
  );

  return (
    <FeedbackContext value={feedback}>
      <CoveredContent isCovered={dialog !== null}>{children}</CoveredContent>
      {message && (
        <AppSnackbar
          key={message.key}
          message={message}
          clearance={Math.max(0, ...reservations.map(({ height }) => height))}
          onUndoFailure={feedback.showMessage}
          onDismiss={() => setMessage((current) => (current === message ? null : current))}
        />
      )}
      {dialog && <AppDialog request={dialog} onClose={() => setDialog(null)} />}
    </FeedbackContext>
  );
}
