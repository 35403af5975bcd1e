import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

import { commonStyles } from '@/src/styles/commonStyles';
import { SIZES } from '@/src/styles/tokens';

const DOUBLE_TAP_WINDOW_MS = 350;

const DoubleTapContext = createContext<((event?: GestureResponderEvent) => void) | undefined>(undefined);

/** Returns a function that blocks touches briefly at the position of a press. */
export function useBlockSecondTap(): ((event?: GestureResponderEvent) => void) | undefined {
  return useContext(DoubleTapContext);
}

/** A press often puts another control, or the map, under the finger. A double tap must not reach it. */
export function DoubleTapGuard({ children }: PropsWithChildren): ReactElement {
  const rootRef = useRef<View>(null);
  const [position, setPosition] = useState<{ left: number; top: number } | null>(null);

  const blockSecondTap = useCallback((event?: GestureResponderEvent) => {
    // A press from a keyboard or a screen reader has no position.
    if (!event?.nativeEvent.pageX || !rootRef.current) return;
    const { left, top } = rootRef.current.getBoundingClientRect();
    setPosition({ left: event.nativeEvent.pageX - left, top: event.nativeEvent.pageY - top });
  }, []);

  useEffect(() => {
    if (!position) return;
    const timerId = setTimeout(() => setPosition(null), DOUBLE_TAP_WINDOW_MS);
    return () => clearTimeout(timerId);
  }, [position]);

  return (
    <View ref={rootRef} style={commonStyles.fill}>
      <DoubleTapContext value={blockSecondTap}>{children}</DoubleTapContext>
      {position && <View aria-hidden collapsable={false} style={[styles.blocker, position]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  blocker: {
    position: 'absolute',
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    margin: -SIZES.touchTarget / 2,
  },
});
