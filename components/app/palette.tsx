import { createContext, useContext, type ComponentPropsWithRef, type ReactElement } from 'react';
import { View } from 'react-native';

import { COLORS } from '@/src/styles/tokens';

export type Tone = 'default' | 'muted' | 'accent' | 'danger' | 'warning' | 'success';
type Palette = Record<Tone | 'divider' | 'ripple' | 'track' | 'selected', string>;

const LIGHT_PALETTE: Palette = {
  default: COLORS.ink,
  muted: COLORS.muted,
  accent: COLORS.primary,
  danger: COLORS.danger,
  warning: COLORS.warning,
  success: COLORS.success,
  divider: COLORS.divider,
  ripple: COLORS.ripple,
  track: COLORS.divider,
  selected: COLORS.chrome,
};

const DARK_PALETTE: Palette = {
  ...LIGHT_PALETTE,
  default: COLORS.white,
  muted: COLORS.mutedOnDark,
  accent: COLORS.accentOnDark,
  danger: COLORS.dangerOnDark,
  divider: COLORS.dividerOnDark,
  ripple: COLORS.controlOutlineOnDark,
  track: COLORS.ink,
  selected: COLORS.primary,
};

const PaletteContext = createContext(LIGHT_PALETTE);

/** The colors that are legible on the enclosing surface. */
export function usePalette(): Palette {
  return useContext(PaletteContext);
}

/** A view with a dark background, on which text, icons and controls use the dark palette. */
export function DarkSurface(viewProps: ComponentPropsWithRef<typeof View>): ReactElement {
  return (
    <PaletteContext value={DARK_PALETTE}>
      <View {...viewProps} />
    </PaletteContext>
  );
}
