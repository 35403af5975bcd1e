import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, type AccessibilityProps, type StyleProp, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { SIZES } from '@/src/styles/tokens';

import { usePalette } from './palette';

export type TouchableProps = AccessibilityProps & {
  onPress: () => void;
  onLongPress?: () => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** Every custom control builds on this, for its touch target size and its pressed and disabled states. */
export function Touchable({
  children,
  style,
  ...touchableProps
}: PropsWithChildren<TouchableProps>): ReactElement {
  const { ripple } = usePalette();
  return (
    <TouchableRipple
      borderless
      role="button"
      rippleColor={ripple}
      underlayColor={ripple}
      style={[styles.target, style, touchableProps.disabled && styles.disabled]}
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
