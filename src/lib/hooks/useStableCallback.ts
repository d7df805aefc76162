import { useCallback, useLayoutEffect, useRef } from 'react';

/** Returns a function of fixed identity that calls the latest `callback`, for memoised children. */
export function useStableCallback<Input>(callback: (input: Input) => void): (input: Input) => void {
  const latestCallback = useRef(callback);

  useLayoutEffect(() => {
    latestCallback.current = callback;
  });

  return useCallback((input) => latestCallback.current(input), []);
}
