import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState, type PropsWithChildren, type ReactElement } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useHardwareBack } from '@/src/hooks/useHardwareBack';
import { useIsCompact } from '@/src/hooks/useIsCompact';
import { useSnackbarClearance } from '@/src/hooks/useSnackbarClearance';
import { translate } from '@/src/i18n/translate';
import { FORM_KEYBOARD_OPTIONS, SHEET_KEYBOARD_OPTIONS } from '@/src/keyboard/keyboardPolicy';
import { scrollToFocusedInput } from '@/src/keyboard/scrollToFocusedInput';
import { commonStyles } from '@/src/styles/commonStyles';
import { COLORS, RADII, SIZES, SPACING } from '@/src/styles/tokens';

import { AppText } from './AppText';
import { DarkSurface } from './palette';
import { useCoverScreens } from './SheetHost';

const HANDLE_HEIGHT = 24;

/** The header and enough of the map to recognize a shape. */
const MIN_MAP_SPACE = 190;

type AppSheetProps = PropsWithChildren<{
  title: string;
  /** Omits the heading and the backdrop, for a sheet that describes what the map above it shows. */
  isMapVisible?: boolean;
  onHeightChange?: (height: number) => void;
  /** Turns off the swipe that closes the sheet, for an `onClose` that may leave it open. */
  isSwipeDisabled?: boolean;
  onClose: () => void;
}>;

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, styles.background]} />;
}

function SheetHandle(): ReactElement {
  return (
    <View style={[commonStyles.centered, styles.handle]}>
      <View style={styles.handleBar} />
    </View>
  );
}

/** Open while mounted, and hidden while another screen is focused. An input's state belongs in `children`. */
export function AppSheet({
  title,
  isMapVisible,
  isSwipeDisabled,
  onHeightChange,
  onClose,
  children,
}: AppSheetProps): ReactElement | null {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const gap = useIsCompact() ? SPACING.sm : SPACING.md;
  const maxHeight = useSafeAreaFrame().height - insets.top - (isMapVisible ? MIN_MAP_SPACE : SPACING.sm);
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);
  const [height, setHeight] = useState(0);
  useSnackbarClearance(height);
  useHardwareBack(onClose);
  useCoverScreens(isFocused && !isMapVisible);
  useEffect(() => {
    Keyboard.dismiss();
    return Keyboard.dismiss;
  }, [isFocused]);
  if (!isFocused) return null;

  return (
    <Portal>
      <View
        role="dialog"
        aria-modal={!isMapVisible}
        accessibilityViewIsModal={!isMapVisible}
        onAccessibilityEscape={onClose}
        aria-label={title}
        style={commonStyles.overlay}
      >
        {!isMapVisible && (
          <Pressable
            role="button"
            aria-label={translate('common.closeSheet')}
            style={[StyleSheet.absoluteFill, styles.backdrop]}
            onPress={() => (Keyboard.isVisible() ? Keyboard.dismiss() : onClose())}
          />
        )}
        <View style={styles.column}>
          <BottomSheet
            {...SHEET_KEYBOARD_OPTIONS}
            accessible={false}
            accessibilityRole="none"
            accessibilityLabel={null}
            enablePanDownToClose={!isSwipeDisabled}
            enableContentPanningGesture={false}
            topInset={insets.top + SPACING.sm}
            maxDynamicContentSize={maxHeight}
            backgroundComponent={SheetBackground}
            handleComponent={SheetHandle}
            onClose={onClose}
          >
            {/* Keeps a footer out of the padding that the sheet has below the screen. */}
            <View style={commonStyles.fill}>
              <Portal.Host>
                <BottomSheetScrollView
                  {...FORM_KEYBOARD_OPTIONS}
                  ref={scrollViewRef}
                  onLayout={() => scrollToFocusedInput(scrollViewRef.current, contentRef.current)}
                >
                  <DarkSurface
                    ref={contentRef}
                    style={[styles.content, { gap, paddingBottom: insets.bottom + SPACING.lg }]}
                    onLayout={({ nativeEvent: { layout } }) => {
                      const sheetHeight = Math.min(maxHeight, layout.height + HANDLE_HEIGHT);
                      setHeight(sheetHeight);
                      onHeightChange?.(sheetHeight);
                    }}
                  >
                    {!isMapVisible && (
                      <AppText role="heading" variant="title" numberOfLines={2}>
                        {title}
                      </AppText>
                    )}
                    {children}
                  </DarkSurface>
                </BottomSheetScrollView>
              </Portal.Host>
            </View>
          </BottomSheet>
        </View>
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: COLORS.backdrop },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: SIZES.panelWidth,
    alignSelf: 'center',
    pointerEvents: 'box-none',
  },
  background: {
    backgroundColor: COLORS.chrome,
    borderTopColor: COLORS.accent,
    borderTopWidth: 4,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  handle: { height: HANDLE_HEIGHT },
  handleBar: {
    width: 42,
    height: 4,
    marginTop: SPACING.xs,
    borderRadius: RADII.full,
    backgroundColor: COLORS.outlineOnDark,
  },
  content: { paddingHorizontal: SPACING.lg },
});
