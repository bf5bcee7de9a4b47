import { useEffect, useRef, type RefObject } from 'react';
import { Keyboard, TextInput, type ScrollView, type View } from 'react-native';

/** Leaves room above the input for its label and the end of the previous field. */
const TOP_MARGIN = 64;

/**
 * Scrolls the focused input into view once the keyboard has shrunk the scroll view.
 * Returns the ref for the view that wraps the scroll view's content.
 */
export function useScrollToFocusedInput(
  scrollRef: RefObject<Pick<ScrollView, 'scrollTo'> | null>,
): RefObject<View | null> {
  const contentRef = useRef<View>(null);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (!contentRef.current) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        contentRef.current,
        (_left, top) => scrollRef.current?.scrollTo({ y: Math.max(0, top - TOP_MARGIN) }),
        // The measurement fails when the focused input belongs to another scroll view.
        () => undefined,
      );
    });
    return () => subscription.remove();
  }, [scrollRef]);

  return contentRef;
}
