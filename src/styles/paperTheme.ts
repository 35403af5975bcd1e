import { MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { COLORS } from './tokens';

export const PAPER_THEME: MD3Theme = {
  ...MD3LightTheme,
  roundness: 3,
  colors: {
    ...MD3LightTheme.colors,
    primary: COLORS.primary,
    primaryContainer: COLORS.accentTint,
    onPrimaryContainer: COLORS.ink,
    secondary: COLORS.chrome,
    secondaryContainer: COLORS.divider,
    onSecondaryContainer: COLORS.ink,
    tertiary: COLORS.warning,
    tertiaryContainer: COLORS.warningTint,
    onTertiaryContainer: COLORS.ink,
    error: COLORS.danger,
    background: COLORS.page,
    onBackground: COLORS.ink,
    surface: COLORS.white,
    onSurface: COLORS.ink,
    surfaceVariant: COLORS.divider,
    onSurfaceVariant: COLORS.muted,
    surfaceDisabled: COLORS.dividerOnDark,
    onSurfaceDisabled: COLORS.mutedOnDark,
    outline: COLORS.muted,
    outlineVariant: COLORS.divider,
    inverseSurface: COLORS.ink,
    inverseOnSurface: COLORS.white,
    inversePrimary: COLORS.accentOnDark,
    backdrop: COLORS.backdrop,
    elevation: {
      level0: 'transparent',
      level1: COLORS.white,
      level2: COLORS.white,
      level3: COLORS.white,
      level4: COLORS.white,
      level5: COLORS.white,
    },
  },
};
