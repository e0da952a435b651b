import { useCallback, useLayoutEffect, useRef } from 'react';

/**
 * Returns a function with a constant identity that calls the latest `callback`. useEffectEvent
 * cannot replace it: React 19.2 never updates an effect event in a `memo` component.
 */
export function useStableCallback<Args extends unknown[]>(
  callback: (...args: Args) => void,
): (...args: Args) => void {
  const callbackRef = useRef(callback);

  useLayoutEffect(() => {
    callbackRef.current = callback;
  });

  return useCallback((...args) => callbackRef.current(...args), []);
}
