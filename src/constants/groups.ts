export const DEFAULT_GROUP_ID = 'default';

export const PRESET_COLORS = {
  blue: '#3b82f6',
  red: '#dc2626',
  green: '#10b981',
  amber: '#f59e0b',
  violet: '#8b5cf6',
  pink: '#ec4899',
  cyan: '#06b6d4',
  white: '#ffffff',
} as const;

export const COLOR_HEX_PATTERN = /^#[0-9a-f]{6}$/i;
