import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type TextInputProps } from 'react-native';

import { findTextError, type TextFieldName } from '@/src/domain/measurements/textFields';
import { translate } from '@/src/i18n/translate';
import { COLORS, RADII, SIZES, SPACING } from '@/src/styles/tokens';

import { AppText, MAX_FONT_SCALE } from './AppText';

/** The message for a text input. An empty name is an error only once the form has been submitted. */
export function describeTextError(
  field: TextFieldName,
  text: string,
  isSubmitted: boolean,
): string | undefined {
  const error = findTextError(field, text);
  return error && (isSubmitted || error.reason !== 'nameRequired')
    ? translate(`failures.${error.reason}`, error)
    : undefined;
}

const LONG_TEXT_LENGTH = 80;
const MAX_INPUT_HEIGHT = 140;

type TextFieldProps = TextInputProps & { label: string; error?: string };

/** A labeled input for sheets, with its error below it. */
export function TextField({ label, error, ...inputProps }: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      <View style={[fieldStyles.frame, isFocused && styles.focused, error !== undefined && styles.invalid]}>
        <AppText aria-hidden variant="overline" tone="muted">
          {label}
        </AppText>
        <BottomSheetTextInput
          aria-label={label}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={COLORS.mutedOnDark}
          selectionColor={COLORS.accentOnDark}
          style={[
            styles.input,
            inputProps.multiline && (inputProps.value?.length ?? 0) > LONG_TEXT_LENGTH && styles.longInput,
          ]}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          {...inputProps}
        />
      </View>
      {error !== undefined && (
        <AppText role="alert" variant="caption" tone="danger">
          {error}
        </AppText>
      )}
    </View>
  );
}

export const fieldStyles = StyleSheet.create({
  frame: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs + 2,
    borderColor: COLORS.outlineOnDark,
    borderWidth: 1,
    borderRadius: RADII.control,
  },
});

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  focused: { borderColor: COLORS.accentOnDark },
  invalid: { borderColor: COLORS.dangerOnDark },
  longInput: { height: MAX_INPUT_HEIGHT, textAlignVertical: 'top' },
  // The input extends up behind the label, so that a tap anywhere in the frame focuses it.
  input: {
    minHeight: SIZES.touchTarget,
    maxHeight: MAX_INPUT_HEIGHT,
    marginTop: -SPACING.lg,
    padding: 0,
    borderTopWidth: SPACING.lg,
    borderColor: 'transparent',
    outlineStyle: 'solid',
    outlineWidth: 0,
    color: COLORS.white,
    fontSize: 16,
  },
});
