import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { AccessibilityInfo } from 'react-native';

import {
  ACTION_TOAST_DURATION_MS,
  SPOKEN_ACTION_TOAST_DURATION_MS,
  TOAST_DURATION_MS,
} from '../styles/tokens';
import { useRequiredContext } from './useRequiredContext';

export interface Toast {
  message: string;
  /** Adds a star burst. */
  isCelebration?: boolean;
  action?: { label: string; onPress: () => void };
}

interface ToastControls {
  /** Replaces the current toast. */
  showToast: (toast: Toast) => void;
  hideToast: () => void;
}

const ToastControlsContext = createContext<ToastControls | null>(null);
const CurrentToastContext = createContext<Toast | null>(null);

/** Holds the one current toast. The focused screen's ToastOutlet draws it. */
export function ToastProvider({
  isScreenReaderEnabled,
  children,
}: PropsWithChildren<{ isScreenReaderEnabled: boolean }>): ReactNode {
  const [toast, setToast] = useState<Toast | null>(null);
  const controls = useMemo(() => ({ showToast: setToast, hideToast: () => setToast(null) }), []);
  const actionDurationMs = isScreenReaderEnabled
    ? SPOKEN_ACTION_TOAST_DURATION_MS
    : ACTION_TOAST_DURATION_MS;

  useEffect(() => {
    if (!toast) {
      return undefined;
    }

    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      controls.hideToast,
      toast.action ? actionDurationMs : TOAST_DURATION_MS,
    );

    return () => clearTimeout(timer);
  }, [toast, controls, actionDurationMs]);

  return (
    <ToastControlsContext value={controls}>
      <CurrentToastContext value={toast}>{children}</CurrentToastContext>
    </ToastControlsContext>
  );
}

export function useToast(): ToastControls {
  return useRequiredContext(ToastControlsContext, 'ToastProvider');
}

export function useCurrentToast(): Toast | null {
  return useContext(CurrentToastContext);
}
