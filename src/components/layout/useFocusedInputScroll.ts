import { useEffect, useRef } from 'react';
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

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const inputFrame = TextInput.State.currentlyFocusedInput()?.getBoundingClientRect();
      const footerFrame = footerRef.current?.getBoundingClientRect();
      const overlap =
        inputFrame && footerFrame ? inputFrame.bottom + INPUT_CLEARANCE - footerFrame.top : 0;
      if (overlap > 0) {
        contentRef.current?.scrollTo({ y: scrollOffset.current + overlap });
      }
    });
    return () => subscription.remove();
  }, []);

  function trackScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    scrollOffset.current = nativeEvent.contentOffset.y;
  }

  return { contentRef, footerRef, trackScroll };
}
