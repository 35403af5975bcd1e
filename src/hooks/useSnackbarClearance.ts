import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useFeedback } from '@/screens/contexts/FeedbackContext';

/** Keeps snackbars off the bottom `height` of the window while this screen is focused. */
export function useSnackbarClearance(height: number): void {
  const { reserveBottomSpace } = useFeedback();
  useFocusEffect(useCallback(() => reserveBottomSpace(height), [height, reserveBottomSpace]));
}
