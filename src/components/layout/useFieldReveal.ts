import { createContext, use, useEffect, useEffectEvent, useRef } from 'react';
import { Keyboard, type View } from 'react-native';

/** Scrolls a form until `field` is above its footer. It is null outside a `FormScreen`. */
export const RevealFieldContext = createContext<((field: View) => void) | null>(null);

/** Returns the ref of a field, which is revealed on focus, with its `error`, and above the keyboard. */
export function useFieldReveal(isFocused: boolean, error: string | undefined) {
  const revealField = use(RevealFieldContext);
  const fieldRef = useRef<View>(null);

  const revealOwnField = useEffectEvent(() => {
    if (fieldRef.current) {
      revealField?.(fieldRef.current);
    }
  });

  useEffect(() => {
    if (!isFocused) {
      return;
    }
    revealOwnField();
    const subscription = Keyboard.addListener('keyboardDidShow', () => revealOwnField());
    return () => subscription.remove();
  }, [isFocused, error]);

  return fieldRef;
}
