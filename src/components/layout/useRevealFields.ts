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
 * Scrolls a `FormScreen` past its introduction when the keyboard opens. `onFieldsLayout` belongs
 * on the direct child that holds the fields. If there are several, also spread `focusProps` on it,
 * so that the scroll position follows the focus.
 */
export function useRevealFields() {
  const scrollRef = useRef<ScrollView>(null);
  const fieldsRef = useRef<View>(null);
  const [fieldsOffset, setFieldsOffset] = useState(0);

  function revealField() {
    const scrollToField = (y: number) => scrollRef.current?.scrollTo({ y: fieldsOffset + y });
    if (fieldsRef.current) {
      TextInput.State.currentlyFocusedInput()?.measureLayout(fieldsRef.current, (_x, y) =>
        scrollToField(y - LABEL_CLEARANCE),
      );
    } else {
      scrollToField(0);
    }
  }

  const handleKeyboardShow = useEffectEvent(revealField);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => handleKeyboardShow());
    return () => subscription.remove();
  }, []);

  return {
    scrollRef,
    onFieldsLayout: ({ nativeEvent }: LayoutChangeEvent) => setFieldsOffset(nativeEvent.layout.y),
    focusProps: { ref: fieldsRef, onFocus: () => Keyboard.isVisible() && revealField() },
  };
}
