import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { colorKit } from 'reanimated-color-picker';

import { buildOutlinePath } from '@/src/maps/drawing/buildOutlinePath';
import { COLORS, RADII } from '@/src/styles/tokens';
import type { Shape } from '@/src/types/geometry';

const SIZE = 48;
const OUTLINE_SIZE = 32;
const MARGIN = (SIZE - OUTLINE_SIZE) / 2;
const VIEW_BOX = `${-MARGIN} ${-MARGIN} ${SIZE} ${SIZE}`;

/** A color with less contrast against the pale tile gets a dark tile. */
const MIN_CONTRAST_RATIO = 1.7;

export const ShapeThumbnail = memo(function ShapeThumbnail({
  shape,
  colorHex,
}: {
  shape: Shape;
  colorHex: string;
}): ReactElement {
  const isPale = colorKit.contrastRatio(colorHex, COLORS.inset) < MIN_CONTRAST_RATIO;
  return (
    <View aria-hidden style={[styles.tile, isPale && styles.darkTile]}>
      <Svg width={SIZE} height={SIZE} viewBox={VIEW_BOX}>
        {shape.points.length < 2 ? (
          <Circle
            cx={OUTLINE_SIZE / 2}
            cy={OUTLINE_SIZE / 2}
            r={6}
            fill={COLORS.white}
            stroke={colorHex}
            strokeWidth={5}
          />
        ) : (
          <Path
            d={buildOutlinePath(shape, OUTLINE_SIZE)}
            fill={shape.type === 'area' ? colorHex : 'none'}
            fillOpacity={0.25}
            fillRule="evenodd"
            stroke={colorHex}
            strokeWidth={2}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        )}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  tile: { borderRadius: RADII.control, backgroundColor: COLORS.inset },
  darkTile: { backgroundColor: COLORS.dividerOnDark },
});
