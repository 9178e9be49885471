import { useEffect, useRef } from 'react';

/** Returns a function that calls the latest `callback` once calls have paused for `delayMs`. */
export function useDebouncedCallback(callback: () => void, delayMs: number): () => void {
  const callbackRef = useRef(callback);
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => {
    callbackRef.current = callback;
  });

  useEffect(() => () => clearTimeout(timerRef.current), []);

  return () => {
    clearTimeout(timerRef.current);
    timerRef.current = setTimeout(() => callbackRef.current(), delayMs);
  };
}
