import type { ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { radii } from '@/styles';
import { Card } from './Card';

interface ModalPanelProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The surface inside a `ModalFrame`. It scrolls when `children` exceed the screen. */
export function ModalPanel({ style, children }: ModalPanelProps) {
  return (
    <Card isPadded={false} style={[styles.panel, style]}>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scroll}
      >
        {children}
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 420,
    borderRadius: radii.sheet,
  },
  scroll: { flexGrow: 0 },
});
