import { type RefObject, useRef } from 'react';
import { type LayoutChangeEvent, type ScrollView, TextInput, type View } from 'react-native';

/** Leaves space for a field's label above it and its error below it. */
const FIELD_MARGIN = 24;

type ScrollViewBindings = {
  scrollViewRef: RefObject<ScrollView | null>;
  /** For the scroll view's only child. */
  contentRef: RefObject<View | null>;
  handleViewportLayout: (event: LayoutChangeEvent) => void;
};

/**
 * Scrolls to the focused input when the keyboard resizes a scroll view. iOS does not do this for a multiline input, and
 * neither platform accounts for a footer that covers the last `footerHeight` points.
 */
export function useRevealFocusedInput(footerHeight = 0): ScrollViewBindings {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  function handleViewportLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (!contentRef.current) return;
    // `measureLayout` does not call back for an input outside the content.
    TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const hiddenHeight = top + height + FIELD_MARGIN - (layout.height - footerHeight);
      const y = Math.max(0, Math.min(hiddenHeight, top - FIELD_MARGIN));
      scrollViewRef.current?.scrollTo({ y, animated: false });
    });
  }

  return { scrollViewRef, contentRef, handleViewportLayout };
}
