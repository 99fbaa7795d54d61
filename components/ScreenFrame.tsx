import { StatusBar } from 'expo-status-bar';
import { useContext, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ThemePhaseContext, useTheme, type ColorToken } from '@/styles';
import { PhaseGradient } from './PhaseGradient';
import { useIsScreenVisible } from './useIsScreenVisible';

interface ScreenFrameProps {
  /** Inside a `PhaseTheme`, the phase gradient covers it. */
  background?: ColorToken;
  /** The safe area edges to pad. A tab screen passes `['top']`. */
  edges?: ('top' | 'bottom')[];
  /** Requires the frame to start at the top of the window. */
  avoidsKeyboard?: boolean;
  children: ReactNode;
}

/** The last `StatusBar` to mount sets the style, so a covered screen renders none. */
function ScreenStatusBar() {
  const { isDark } = useTheme();
  return (
    useIsScreenVisible() && <StatusBar style={isDark ? 'light' : 'dark'} />
  );
}

export function ScreenFrame({
  background = 'background',
  edges = ['top', 'bottom'],
  avoidsKeyboard = false,

  children,
}: ScreenFrameProps) {
  const { colors } = useTheme();
  const phase = useContext(ThemePhaseContext);
  const insets = useSafeAreaInsets();

  return (
    <View
      style={[
        styles.fill,
        {
          backgroundColor: colors[background],
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
        edges.includes('top') && { paddingTop: insets.top },
        edges.includes('bottom') && { paddingBottom: insets.bottom },
      ]}
    >
      <ScreenStatusBar />
      {phase && <PhaseGradient style={StyleSheet.absoluteFill} />}
      {/* Edge-to-edge Android does not resize the window, so it needs padding as iOS does. */}
      <KeyboardAvoidingView
        behavior="padding"
        enabled={avoidsKeyboard}
        style={styles.fill}
      >
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
