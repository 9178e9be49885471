import { useCallback, useEffect, useRef, type RefObject } from 'react';
import { Keyboard, type LayoutChangeEvent, type ScrollView } from 'react-native';

import { spacing } from '../../styles/tokens';

interface ScrollAboveKeyboard {
  scrollRef: RefObject<ScrollView | null>;
  onViewportLayout: (event: LayoutChangeEvent) => void;
  /** For the direct child of the ScrollView that ends with the text field. */
  onTargetLayout: (event: LayoutChangeEvent) => void;
}

/** Keeps a field and its error above the keyboard. KeyboardAvoidingView only shrinks the viewport. */
export function useScrollAboveKeyboard(): ScrollAboveKeyboard {
  const scrollRef = useRef<ScrollView>(null);
  const viewportHeightRef = useRef(0);
  const targetBottomRef = useRef(0);

  const scrollToTarget = useCallback(() => {
    if (Keyboard.isVisible()) {
      const offset = targetBottomRef.current + spacing.lg - viewportHeightRef.current;
      scrollRef.current?.scrollTo({ y: Math.max(0, offset) });
    }
  }, []);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', scrollToTarget);

    return () => subscription.remove();
  }, [scrollToTarget]);

  return {
    scrollRef,
    onViewportLayout: ({ nativeEvent: { layout } }) => {
      viewportHeightRef.current = layout.height;
      scrollToTarget();
    },
    onTargetLayout: ({ nativeEvent: { layout } }) => {
      targetBottomRef.current = layout.y + layout.height;
      scrollToTarget();
    },
  };
}
