import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, type AccessibilityProps, type StyleProp, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { SIZES } from '@/src/styles/tokens';

import { useBlockSecondTap } from './DoubleTapGuard';
import { usePalette } from './palette';

export type TouchableProps = AccessibilityProps & {
  onPress: () => void;
  /** Allows quick repeated presses, which are otherwise taken for a double tap. */
  isRepeatable?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** Every custom control builds on this, for its touch target size and its pressed and disabled states. */
export function Touchable({
  children,
  style,
  isRepeatable,
  onPress,
  ...touchableProps
}: PropsWithChildren<TouchableProps>): ReactElement {
  const { ripple } = usePalette();
  const blockSecondTap = useBlockSecondTap();
  return (
    <TouchableRipple
      borderless
      role="button"
      rippleColor={ripple}
      underlayColor={ripple}
      style={[styles.target, style, touchableProps.disabled && styles.disabled]}
      onPress={(event) => {
        if (!isRepeatable) blockSecondTap?.(event);
        onPress();
      }}
      {...touchableProps}
    >
      <>{children}</>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: SIZES.touchTarget, minHeight: SIZES.touchTarget },
  disabled: { opacity: 0.4 },
});
