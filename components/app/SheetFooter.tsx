import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS, SIZES, SPACING } from '@/src/styles/tokens';

import { ButtonRow } from './AppButton';

/** A form's buttons. As the last content of an `AppSheet`, they stay in view while the rest scrolls. */
export function SheetFooter({ children }: PropsWithChildren): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const [height, setHeight] = useState<number>(SIZES.button);
  return (
    <View style={{ height }}>
      <Portal>
        <View style={[styles.footer, { paddingBottom: bottom + SPACING.lg }]}>
          <View onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
            <ButtonRow>{children}</ButtonRow>
          </View>
        </View>
      </Portal>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    paddingTop: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    backgroundColor: COLORS.chrome,
  },
});
