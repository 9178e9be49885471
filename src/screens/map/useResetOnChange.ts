import { useState } from 'react';

/**
 * Calls `resetState` during the render in which `value` changes. Unlike an effect, this commits no
 * frame with the old state. `resetState` may only set state of the calling component.
 */
export function useResetOnChange(value: unknown, resetState: () => void): void {
  const [previousValue, setPreviousValue] = useState(value);

  if (value !== previousValue) {
    setPreviousValue(value);
    resetState();
  }
}
