import Ionicons from '@expo/vector-icons/Ionicons';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';

import { usePalette, type Tone } from './palette';

/** The map tools' icons come from MaterialCommunityIcons; all others are Ionicons. */
const TOOL_GLYPHS = {
  area: 'vector-polygon',
  distance: 'vector-polyline',
  marker: 'map-marker-outline',
  editPoints: 'vector-polyline-edit',
  gpsPoint: 'crosshairs-gps',
  gpsOff: 'crosshairs-off',
  crosshairs: 'crosshairs',
  repair: 'auto-fix',
  missingPhoto: 'image-off-outline',
  premium: 'crown',
  copyTool: 'content-copy',
  moveTool: 'arrow-all',
  trimTool: 'vector-difference-ba',
  splitTool: 'content-cut',
  mergeTool: 'vector-union',
  land: 'satellite-variant',
  field: 'road-variant',
  terrain: 'image-filter-hdr',
} satisfies Record<string, keyof typeof MaterialCommunityIcons.glyphMap>;

type ToolIconName = keyof typeof TOOL_GLYPHS;
export type IconName = ToolIconName | keyof typeof Ionicons.glyphMap;

function isToolIcon(name: IconName): name is ToolIconName {
  return name in TOOL_GLYPHS;
}

type AppIconProps = { name: IconName; size?: number; tone?: Tone; color?: string };

/** Decorative: the control that holds it supplies the accessible name. */
export function AppIcon({ name, size = 22, tone = 'default', color }: AppIconProps): ReactElement {
  const palette = usePalette();
  const iconProps = { size, color: color ?? palette[tone], 'aria-hidden': true };
  return isToolIcon(name) ? (
    <MaterialCommunityIcons name={TOOL_GLYPHS[name]} {...iconProps} />
  ) : (
    <Ionicons name={name} {...iconProps} />
  );
}

export const ICON_FONTS = { ...Ionicons.font, ...MaterialCommunityIcons.font };
