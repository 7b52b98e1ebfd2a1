import { renderHook } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { useRevealFocusedInput } from '@/ui/use-reveal-focused-input';

const INPUT_AT_300_TO_400 = { measureLayout: (_, onSuccess) => onSuccess(0, 300, 280, 100) };

/** Returns the scroll offset that a layout of the viewport requests. */
function layOutViewport({ height, footerHeight, input = INPUT_AT_300_TO_400 }) {
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(input);
  const bindings = renderHook(() => useRevealFocusedInput(footerHeight)).result.current;
  const scrollTo = jest.fn();
  bindings.scrollViewRef.current = { scrollTo };
  bindings.contentRef.current = {};
  bindings.handleViewportLayout({ nativeEvent: { layout: { height } } });
  return scrollTo.mock.lastCall?.[0].y;
}

test('scrolls an input and its error above the keyboard', () => {
  expect(layOutViewport({ height: 350 })).toBe(74);
});

test('scrolls an input above an overlaid footer', () => {
  expect(layOutViewport({ height: 350, footerHeight: 70 })).toBe(144);
});

test('keeps the label in view when the input is taller than the viewport', () => {
  expect(layOutViewport({ height: 80 })).toBe(276);
});

test('does not scroll without a focused input', () => {
  expect(layOutViewport({ height: 350, input: null })).toBeUndefined();
});
