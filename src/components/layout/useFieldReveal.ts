import { createContext, use, useEffect, useEffectEvent, useRef } from 'react';
import type { View } from 'react-native';

interface FormViewport {
  /** Shrinks when the keyboard opens. */
  height: number;
  /** Scrolls the form until `field` is above its footer. */
  revealField: (field: View) => void;
}

/** Null outside a `FormScreen`. */
export const FormViewportContext = createContext<FormViewport | null>(null);

/** Returns the ref of a field, which is revealed on focus, with its `error`, and above the keyboard. */
export function useFieldReveal(isFocused: boolean, error: string | undefined) {
  const viewport = use(FormViewportContext);
  const fieldRef = useRef<View>(null);
  const revealField = useEffectEvent((field: View) => viewport?.revealField(field));

  useEffect(() => {
    if (isFocused && fieldRef.current) {
      revealField(fieldRef.current);
    }
  }, [isFocused, error, viewport?.height]);

  return fieldRef;
}
