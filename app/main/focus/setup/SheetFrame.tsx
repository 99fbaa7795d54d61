import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
} from '@gorhom/bottom-sheet';
import { usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useMainNavigation } from '@/app/navigation/useMainNavigation';
import { radii, spacing, useTheme } from '@/styles';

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

/** A bottom sheet that is open while mounted. Going back closes it, not its screen. */
export function SheetFrame({
  contentHeight,
  onClose,
  children,
}: SheetFrameProps) {
  const sheet = useRef<BottomSheetModal>(null);
  const navigation = useMainNavigation();
  const insets = useSafeAreaInsets();
  const { height, fontScale } = useWindowDimensions();
  const topInset = insets.top + spacing.sm;
  const sheetHeight = Math.min(
    height - topInset,
    contentHeight * Math.max(1, fontScale) + insets.bottom,
  );

  useEffect(() => sheet.current?.present(), []);
  useEffect(
    () => navigation.addListener('blur', onClose),
    [navigation, onClose],
  );
  usePreventRemove(true, ({ data }) => {
    onClose();
    if (data.action.type !== 'GO_BACK') navigation.dispatch(data.action);
  });

  return (
    <BottomSheetModal
      ref={sheet}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      snapPoints={[sheetHeight]}
      topInset={topInset}
      enableDynamicSizing={false}
      enableBlurKeyboardOnGesture
      keyboardBlurBehavior="restore"
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onDismiss={onClose}
    >
      {children}
    </BottomSheetModal>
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
