import { useMemo, useState, type PropsWithChildren, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { FeedbackContext, type DialogRequest, type Feedback } from '@/screens/contexts/FeedbackContext';

import { AppDialog } from './AppDialog';
import { AppSnackbar, type SnackbarMessage } from './AppSnackbar';

/** Hosts the app's one dialog and one snackbar, above every screen and sheet. */
export function FeedbackProvider({ children }: PropsWithChildren): ReactElement {
  const [message, setMessage] = useState<SnackbarMessage | null>(null);
  const [dialog, setDialog] = useState<DialogRequest | null>(null);
  const [reservations, setReservations] = useState<{ height: number }[]>([]);

  const feedback = useMemo(
    (): Feedback => ({
      showMessage: (text, undoCommand) =>
        setMessage((previous) => ({ key: (previous?.key ?? 0) + 1, text, undoCommand })),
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
      {children}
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
