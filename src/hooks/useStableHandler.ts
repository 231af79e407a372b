import { useCallback, useLayoutEffect, useRef } from 'react';

/** A function with a constant identity that calls the latest `handler`, for a memoized child. */
export function useStableHandler<Values extends unknown[]>(
  handler: (...values: Values) => void,
): (...values: Values) => void {
  const handlerRef = useRef(handler);
  useLayoutEffect(() => {
    handlerRef.current = handler;
  });
  return useCallback((...values) => handlerRef.current(...values), []);
}
