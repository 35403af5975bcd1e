import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { translate } from '@/src/i18n/translate';
import { commonStyles } from '@/src/styles/commonStyles';
import { COLORS, RADII, SIZES, SPACING } from '@/src/styles/tokens';

import { AppIcon } from './AppIcon';
import { MAX_FONT_SCALE } from './AppText';
import { usePalette } from './palette';
import { Touchable } from './Touchable';

type SearchFieldProps = {
  label: string;
  value: string;
  isOnDark?: boolean;
  onChange: (query: string) => void;
  onSubmit?: () => void;
};

export function SearchField({ label, value, isOnDark, onChange, onSubmit }: SearchFieldProps): ReactElement {
  const palette = usePalette();
  const placeholderColor = isOnDark ? COLORS.placeholderOnDark : COLORS.muted;
  return (
    <View style={[commonStyles.row, isOnDark ? styles.darkFrame : commonStyles.card, styles.frame]}>
      <AppIcon name="search" size={18} color={placeholderColor} />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={placeholderColor}
        value={value}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[styles.input, { color: palette.default }]}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
      />
      {value !== '' && (
        <Touchable
          aria-label={translate('common.clearSearch')}
          style={commonStyles.centered}
          onPress={() => onChange('')}
        >
          <AppIcon name="close-circle" size={20} color={placeholderColor} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { paddingLeft: SPACING.md },
  darkFrame: { flex: 1, backgroundColor: COLORS.dividerOnDark, borderRadius: RADII.control },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.touchTarget,
    padding: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    fontSize: 14,
  },
});
