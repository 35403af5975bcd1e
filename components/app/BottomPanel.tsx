import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { useBottomEdge } from '@/src/hooks/useBottomEdge';
import { useSnackbarClearance } from '@/src/hooks/useSnackbarClearance';
import { SPACING } from '@/src/styles/tokens';

type BottomPanelProps = PropsWithChildren<{
  style: StyleProp<ViewStyle>;
  onHeightChange?: (height: number) => void;
}>;

/** Controls at the bottom of a screen, clear of the home bar and of snackbars. */
export function BottomPanel({ style, onHeightChange, children }: BottomPanelProps): ReactElement {
  const { tabBarHeight, inset } = useBottomEdge();
  const [height, setHeight] = useState(0);
  useSnackbarClearance(tabBarHeight + height);
  return (
    <View
      style={[style, { paddingBottom: inset + SPACING.sm }]}
      onLayout={({ nativeEvent: { layout } }) => {
        setHeight(layout.height);
        onHeightChange?.(layout.height);
      }}
    >
      {children}
    </View>
  );
}
