import { useEffect, useRef, useState } from 'react';
import { Keyboard, type LayoutChangeEvent, type ScrollView } from 'react-native';

/**
 * Scrolls a `FormScreen` past its introduction when the keyboard opens. `onFieldsLayout` belongs
 * on the direct child that holds the fields.
 */
export function useRevealFields() {
  const scrollRef = useRef<ScrollView>(null);
  const [fieldsOffset, setFieldsOffset] = useState(0);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollRef.current?.scrollTo({ y: fieldsOffset }),
    );
    return () => subscription.remove();
  }, [fieldsOffset]);

  return {
    scrollRef,
    onFieldsLayout: ({ nativeEvent }: LayoutChangeEvent) => setFieldsOffset(nativeEvent.layout.y),
  };
}
