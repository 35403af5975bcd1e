/** Design tokens. They have no imports, so map layers and the app config share them with components. */

export const COLORS = {
  chrome: '#1e293b',
  ink: '#0f172a',
  accent: '#3b82f6',
  primary: '#2563eb',
  accentOnDark: '#60a5fa',
  accentTint: '#dbeafe',
  dividerOnDark: '#334155',
  outlineOnDark: '#475569',
  divider: '#e2e8f0',
  textOnDark: '#e2e8f0',
  mutedOnDark: '#94a3b8',
  placeholderOnDark: '#cbd5e1',
  muted: '#64748b',
  page: '#f8fafc',
  inset: '#f1f5f9',
  white: '#ffffff',
  black: '#000000',
  danger: '#dc2626',
  dangerOnDark: '#f87171',
  success: '#22c55e',
  warning: '#f59e0b',
  warningTint: '#fef3c7',
  draft: '#fbbf24',
  preview: '#38bdf8',
  controlOnDark: 'rgba(255, 255, 255, 0.08)',
  controlOutlineOnDark: 'rgba(255, 255, 255, 0.18)',
  ripple: 'rgba(15, 23, 42, 0.1)',
  swatchOutline: 'rgba(148, 163, 184, 0.6)',
  backdrop: 'rgba(15, 23, 42, 0.55)',
} as const;

export const RADII = { control: 10, card: 12, readout: 16, sheet: 20, full: 999 } as const;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const SIZES = {
  touchTarget: 44,
  button: 48,
  largeButton: 56,
  panelWidth: 520,
  pageWidth: 680,
} as const;
