import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { textStyles } from '@/src/styles/commonStyles';

import { usePalette, type Tone } from './palette';

/** Panels over the map must leave some of it visible at the largest system text size. */
export const MAX_FONT_SCALE = 1.5;

type AppTextProps = TextProps & { variant?: keyof typeof textStyles; tone?: Tone };

export function AppText({
  variant = 'body',
  tone = 'default',
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const color = usePalette()[tone];
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[textStyles[variant], { color }, style]}
      {...textProps}
    />
  );
}
