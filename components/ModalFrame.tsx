import { useContext, useEffect, type ReactNode } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing, useTheme } from '@/styles';
import { ModalOverlayContext } from './ModalOverlayContext';
import { PhaseTheme } from './PhaseTheme';
import { useIsScreenVisible } from './useIsScreenVisible';

interface ModalFrameProps {
  isVisible: boolean;
  label: string;
  /** Without an input, opening dismisses the keyboard, which would cover the panel. */
  hasInput?: boolean;
  /** Called on a backdrop press, Android back and the VoiceOver escape gesture. */
  onClose: () => void;
  children: ReactNode;
}

/** Centres `children` over a backdrop, in the plain theme and clear of the keyboard. */
export function ModalFrame({
  isVisible,
  label,
  hasInput = false,
  onClose,
  children,
}: ModalFrameProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const overlay = useContext(ModalOverlayContext);
  // iOS would keep the modal above a screen that is pushed over its own.
  const isPresented = useIsScreenVisible() && isVisible;

  useEffect(() => {
    if (isPresented && !hasInput) Keyboard.dismiss();
  }, [hasInput, isPresented]);

  return (
    <Modal
      visible={isPresented}
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.fill, { backgroundColor: colors.backdrop }]}
      >
        <View
          // A layout-only view is flattened, together with its escape handler.
          collapsable={false}
          onAccessibilityEscape={onClose}
          style={[
            styles.content,
            {
              paddingTop: insets.top + spacing.lg,
              paddingBottom: insets.bottom + spacing.lg,
            },
          ]}
        >
          <View
            aria-hidden
            style={StyleSheet.absoluteFill}
            onStartShouldSetResponder={() => true}
            onResponderRelease={onClose}
          />
          <PhaseTheme phase={null}>
            {children}
            {overlay}
          </PhaseTheme>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
  },
});
