import { useEffect, useEffectEvent, useRef, useState } from 'react';
import {
  Keyboard,
  TextInput,
  type LayoutChangeEvent,
  type ScrollView,
  type View,
} from 'react-native';

/** Keeps the field's label in view. */
const LABEL_CLEARANCE = 28;

/**
 * Scrolls the focused field of a `FormScreen` to the top while the keyboard is open. Spread
 * `fieldsProps` on the direct child that holds the fields.
 */
export function useRevealFields() {
  const scrollRef = useRef<ScrollView>(null);
  const fieldsRef = useRef<View>(null);
  const [fieldsOffset, setFieldsOffset] = useState(0);

  function revealFocusedField() {
    if (fieldsRef.current && Keyboard.isVisible()) {
      TextInput.State.currentlyFocusedInput()?.measureLayout(fieldsRef.current, (_x, y) =>
        scrollRef.current?.scrollTo({ y: fieldsOffset + y - LABEL_CLEARANCE }),
      );
    }
  }

  const handleKeyboardShow = useEffectEvent(revealFocusedField);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => handleKeyboardShow());
    return () => subscription.remove();
  }, []);

  return {
    scrollRef,
    fieldsProps: {
      ref: fieldsRef,
      onFocus: revealFocusedField,
      onLayout: ({ nativeEvent }: LayoutChangeEvent) => setFieldsOffset(nativeEvent.layout.y),
    },
  };
}
