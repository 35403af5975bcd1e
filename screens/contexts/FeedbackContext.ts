import { createContext } from 'react';

import type { UndoCommand } from '@/services/commandContext';
import type { Unsubscribe } from '@/src/types/services';

import { useRequiredContext } from './useRequiredContext';

type DialogAction = { label: string; isDestructive?: boolean; onPress: () => void };

/** Every dialog also has a button that only closes it, labeled `cancelLabel` or Cancel. */
export type DialogRequest = { title: string; body: string; cancelLabel?: string; actions: DialogAction[] };

export type Feedback = {
  /** Replaces the current snackbar. */
  showMessage: (text: string, undoCommand?: UndoCommand) => void;
  showDialog: (request: DialogRequest) => void;
  /** Keeps snackbars at least `height` above the bottom of the screen until the returned function is called. */
  reserveBottomSpace: (height: number) => Unsubscribe;
};

export const FeedbackContext = createContext<Feedback | null>(null);

export function useFeedback(): Feedback {
  return useRequiredContext(FeedbackContext, 'FeedbackContext');
}
