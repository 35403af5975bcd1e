import type { BottomSheetProps } from '@gorhom/bottom-sheet';
import type { ScrollViewProps } from 'react-native';

/** Edge-to-edge Android does not resize the window for the keyboard, so a sheet moves itself on both platforms. */
export const SHEET_KEYBOARD_OPTIONS = {
  keyboardBehavior: 'interactive',
  keyboardBlurBehavior: 'restore',
  android_keyboardInputMode: 'adjustPan',
  enableBlurKeyboardOnGesture: true,
} satisfies Partial<BottomSheetProps>;

/** With the keyboard open, the first tap reaches a button instead of only closing the keyboard. */
export const FORM_KEYBOARD_OPTIONS = { keyboardShouldPersistTaps: 'handled' } satisfies ScrollViewProps;

export const LIST_KEYBOARD_OPTIONS = {
  ...FORM_KEYBOARD_OPTIONS,
  keyboardDismissMode: 'on-drag',
} satisfies ScrollViewProps;
