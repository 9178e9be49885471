import { useEffect, useMemo, useRef, useState } from 'react';

export const DOUBLE_TAP_INTERVAL_MS = 500;

interface DoubleTapGuard {
  isLocked: () => boolean;
  lock: () => void;
}

/** The interval starts after the render that follows `lock`, because a slow render delays the second tap. */
export function useDoubleTapGuard(): DoubleTapGuard {
  const isLockedRef = useRef(false);
  const [lockCount, setLockCount] = useState(0);

  useEffect(() => {
    if (lockCount === 0) {
      return undefined;
    }

    const timer = setTimeout(() => {
      isLockedRef.current = false;
    }, DOUBLE_TAP_INTERVAL_MS);

    return () => clearTimeout(timer);
  }, [lockCount]);

  return useMemo(
    () => ({
      isLocked: () => isLockedRef.current,
      lock: () => {
        isLockedRef.current = true;
        setLockCount((count) => count + 1);
      },
    }),
    [],
  );
}
