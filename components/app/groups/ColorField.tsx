import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import ColorPicker, { HueSlider, Panel1 } from 'reanimated-color-picker';

import { PRESET_COLORS } from '@/src/constants/groups';
import { isPresetColor, parseColorHex } from '@/src/domain/measurements/groups';
import { translate } from '@/src/i18n/translate';
import { commonStyles } from '@/src/styles/commonStyles';
import { COLORS, RADII, SIZES, SPACING } from '@/src/styles/tokens';

import { TextButton } from '../AppButton';
import { ColorSwatch } from '../badges';
import { TextField } from '../TextField';
import { Touchable } from '../Touchable';

const PRESET_NAMES = Object.keys(PRESET_COLORS) as (keyof typeof PRESET_COLORS)[];

/** The presets and a custom picker. `value` is text as typed, so it can be invalid. */
export function ColorField({
  value,
  onChange,
}: {
  value: string;
  onChange: (text: string) => void;
}): ReactElement {
  const [isPickerOpen, setIsPickerOpen] = useState(!isPresetColor(value));
  const colorHex = parseColorHex(value);
  return (
    <>
      <View role="radiogroup" aria-label={translate('groups.color')} style={styles.presets}>
        {PRESET_NAMES.map((name) => (
          <View key={name} style={styles.presetCell}>
            <Touchable
              role="radio"
              aria-label={translate(`groups.presets.${name}`)}
              aria-checked={PRESET_COLORS[name] === colorHex}
              style={[
                commonStyles.centered,
                styles.preset,
                PRESET_COLORS[name] === colorHex && styles.selectedPreset,
              ]}
              onPress={() => onChange(PRESET_COLORS[name])}
            >
              <ColorSwatch colorHex={PRESET_COLORS[name]} size={32} />
            </Touchable>
          </View>
        ))}
      </View>
      {isPickerOpen ? (
        <>
          {/* The color code below is the picker's accessible equivalent. */}
          <View aria-hidden testID="color-picker">
            <ColorPicker
              boundedThumb
              value={colorHex ?? COLORS.black}
              thumbSize={28}
              style={styles.picker}
              onCompleteJS={({ hex }) => onChange(hex)}
            >
              <Panel1 style={styles.panel} />
              <HueSlider sliderThickness={SIZES.touchTarget} style={styles.slider} />
            </ColorPicker>
          </View>
          <View style={commonStyles.row}>
            <ColorSwatch colorHex={colorHex ?? COLORS.chrome} size={SIZES.touchTarget} />
            <View style={commonStyles.fill}>
              <TextField
                label={translate('groups.colorCode')}
                value={value}
                error={colorHex ? undefined : translate('failures.invalidColor')}
                autoCapitalize="none"
                autoCorrect={false}
                onChangeText={onChange}
              />
            </View>
          </View>
        </>
      ) : (
        <TextButton
          label={translate('groups.customColor')}
          icon="color-palette-outline"
          onPress={() => setIsPickerOpen(true)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  presets: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.xs },
  presetCell: { width: '25%', alignItems: 'center' },
  preset: { borderRadius: RADII.full },
  selectedPreset: { borderColor: COLORS.white, borderWidth: 2 },
  picker: { gap: SPACING.sm },
  panel: { height: 110, borderRadius: RADII.control },
  slider: { borderRadius: RADII.control },
});
