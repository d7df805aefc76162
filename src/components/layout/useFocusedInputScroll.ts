import { useEffect, useEffectEvent, useRef } from 'react';
import {
  Keyboard,
  TextInput,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollView,
  type View,
} from 'react-native';

/** Room for the counter or the error below the input. */
const INPUT_CLEARANCE = 44;

/** When the keyboard has raised a form's footer over the focused input, scrolls the input clear. */
export function useFocusedInputScroll() {
  const contentRef = useRef<ScrollView>(null);
  const footerRef = useRef<View>(null);
  const scrollOffset = useRef(0);

  function revealFocusedInput() {
    const inputFrame = TextInput.State.currentlyFocusedInput()?.getBoundingClientRect();
    const footerFrame = footerRef.current?.getBoundingClientRect();
    const overlap =
      inputFrame && footerFrame ? inputFrame.bottom + INPUT_CLEARANCE - footerFrame.top : 0;
    if (overlap > 0) {
      contentRef.current?.scrollTo({ y: scrollOffset.current + overlap });
    }
  }

  const handleKeyboardShow = useEffectEvent(revealFocusedInput);
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => handleKeyboardShow());
    return () => subscription.remove();
  }, []);

  /** A move to another input sends no keyboard event. */
  function trackFocus() {
    if (Keyboard.isVisible()) {
      revealFocusedInput();
    }
  }

  function trackScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    scrollOffset.current = nativeEvent.contentOffset.y;
  }

  return { contentRef, footerRef, trackFocus, trackScroll };
}
