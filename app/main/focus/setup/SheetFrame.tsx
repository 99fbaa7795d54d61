import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { usePreventRemove } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useMainNavigation } from '@/app/navigation/useMainNavigation';
import { radii, spacing, useTheme } from '@/styles';

const EXIT_DURATION_MS = 150;
/** Android back dispatches GO_BACK, and the iOS edge swipe dispatches POP. */
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

// The library's own backdrop, background and handle are screen reader
// elements with English labels. The content has a Close button instead.
function SheetBackdrop({ style, ...props }: BottomSheetBackdropProps) {
  const { colors } = useTheme();
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={[style, { backgroundColor: colors.backdrop }]}
    />
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps) {
  const { colors } = useTheme();
  return (
    <View
      style={[style, styles.background, { backgroundColor: colors.surface }]}
    />
  );
}

function SheetHandle() {
  const { colors } = useTheme();
  return (
    <View style={[styles.handle, { backgroundColor: colors.borderStrong }]} />
  );
}

interface SheetFrameProps {
  /** At normal text size. The sheet grows with the text, up to the screen's height. */
  contentHeight: number;
  onClose(): void;
  children: ReactNode;
}

/**
 * A bottom sheet that is open while mounted. Its parent must fill the screen.
 * Going back closes the sheet, not the screen.
 */
export function SheetFrame({
  contentHeight,
  onClose,
  children,
}: SheetFrameProps) {
  const navigation = useMainNavigation();
  const insets = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  const sheetHeight = contentHeight * Math.max(1, fontScale) + insets.bottom;

  usePreventRemove(true, ({ data }) => {
    onClose();
    if (!BACK_ACTION_TYPES.includes(data.action.type))
      navigation.dispatch(data.action);
  });

  return (
    <Animated.View
      exiting={FadeOut.duration(EXIT_DURATION_MS)}
      style={StyleSheet.absoluteFill}
    >
      <BottomSheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        snapPoints={[sheetHeight]}
        topInset={insets.top + spacing.sm}
        enableDynamicSizing={false}
        enablePanDownToClose
        enableBlurKeyboardOnGesture
        keyboardBlurBehavior="restore"
        backdropComponent={SheetBackdrop}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        onClose={onClose}
      >
        {children}
      </BottomSheet>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    marginTop: spacing.sm,
    marginBottom: spacing.xs,
    borderRadius: radii.full,
    opacity: 0.5,
  },
});
