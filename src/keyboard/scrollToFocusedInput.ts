import type { BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { Keyboard, TextInput, type View } from 'react-native';

import { SPACING } from '@/src/styles/tokens';

/** The keyboard shrinks a tall sheet, and the sheet does not scroll to its focused input by itself. */
export function scrollToFocusedInput(
  scrollView: BottomSheetScrollViewMethods | null,
  content: View | null,
): void {
  if (!content || !Keyboard.isVisible()) return;
  TextInput.State.currentlyFocusedInput()?.measureLayout(content, (_left, top) =>
    scrollView?.scrollTo({ y: Math.max(0, top - SPACING.xl), animated: false }),
  );
}
