import { useCallback, useEffect, useRef } from 'react';
import {
  Keyboard,
  ScrollView,
  StyleSheet,
  TextInput,
  View,
  type ScrollViewProps,
} from 'react-native';

/** Leaves the label of the focused field visible above it. */
const FIELD_TOP_MARGIN = 40;

type FormScrollViewProps = Pick<ScrollViewProps, 'style' | 'contentContainerStyle' | 'children'>;

/** Scrolls its focused field into view once the keyboard has reduced its height. */
export function FormScrollView({ style, contentContainerStyle, children }: FormScrollViewProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  const scrollToFocusedField = useCallback(() => {
    if (!Keyboard.isVisible() || !contentRef.current) return;
    // The callback does not run for a field outside this scroll view.
    TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_left, top) => {
      scrollViewRef.current?.scrollTo({ y: Math.max(0, top - FIELD_TOP_MARGIN) });
    });
  }, []);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', scrollToFocusedField);
    return () => subscription.remove();
  }, [scrollToFocusedField]);

  return (
    <ScrollView
      ref={scrollViewRef}
      // On Android the view shrinks, and so becomes scrollable, only after `keyboardDidShow`.
      onLayout={scrollToFocusedField}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      style={style}
      contentContainerStyle={styles.content}
    >
      <View ref={contentRef} collapsable={false} style={[styles.content, contentContainerStyle]}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
