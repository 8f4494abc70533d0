import { useCallback, useEffect, useRef, type ReactElement, type RefObject } from 'react';
import { Keyboard, ScrollView, TextInput, type ScrollViewProps, type View } from 'react-native';

/** Room for a field's label. */
const MARGIN_ABOVE_INPUT = 32;
/** Room for a field's hint or error, and for a button after it. */
const MARGIN_BELOW_INPUT = 96;

/** The scroll offset that shows `input` and its margins. If they do not fit, the top is shown. */
export function getRevealOffset(
  input: { top: number; height: number },
  viewport: { offset: number; height: number },
): number {
  const minOffset = input.top + input.height + MARGIN_BELOW_INPUT - viewport.height;
  const maxOffset = input.top - MARGIN_ABOVE_INPUT;
  return Math.max(0, Math.min(Math.max(viewport.offset, minOffset), maxOffset));
}

/**
 * Keeps the focused input in view when a `KeyboardAvoidingView` shrinks it. iOS does not do that
 * for a multiline input, and neither platform reveals the button below an input.
 */
export function FormScrollView(
  props: Omit<ScrollViewProps, 'onLayout' | 'onScroll'>,
): ReactElement {
  const scrollView = useRef<ScrollView>(null);
  const contentView = useRef<View>(null);
  const viewport = useRef({ offset: 0, height: 0 });

  const revealFocusedInput = useCallback(() => {
    if (!Keyboard.isVisible() || !contentView.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentView.current,
      (_left, top, _width, height) =>
        scrollView.current?.scrollTo({ y: getRevealOffset({ top, height }, viewport.current) }),
      // The input is in another scroll view.
      () => undefined,
    );
  }, []);

  // iOS resizes the view before this event, and Android after it.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', revealFocusedInput);
    return () => subscription.remove();
  }, [revealFocusedInput]);

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...props}
      ref={scrollView}
      innerViewRef={contentView as RefObject<View>}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => {
        viewport.current.offset = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        viewport.current.height = nativeEvent.layout.height;
        revealFocusedInput();
      }}
    />
  );
}
