import { type ReactNode, type RefObject, useRef } from 'react';
import {
  type LayoutChangeEvent,
  type ScrollView,
  StyleSheet,
  type TextInput,
  View,
} from 'react-native';
import { ScreenScroll } from './ScreenScroll';

/** Enough for an error message and a button. */
const VISIBLE_HEIGHT_BELOW_INPUT = 104;

interface FormScrollProps {
  inputRef: RefObject<TextInput | null>;
  children: ReactNode;
}

/** Keeps the focused input visible when the keyboard shrinks the screen, which iOS does not do. */
export function FormScroll({ inputRef, children }: FormScrollProps) {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  function revealInput(event: LayoutChangeEvent) {
    const viewportHeight = event.nativeEvent.layout.height;
    if (!inputRef.current?.isFocused() || !contentRef.current) return;
    inputRef.current.measureLayout(contentRef.current, (_x, y, _w, height) => {
      const bottom = y + height + VISIBLE_HEIGHT_BELOW_INPUT;
      scrollRef.current?.scrollTo({ y: Math.max(0, bottom - viewportHeight) });
    });
  }

  return (
    <ScreenScroll ref={scrollRef} onLayout={revealInput}>
      <View ref={contentRef} collapsable={false} style={styles.content}>
        {children}
      </View>
    </ScreenScroll>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
