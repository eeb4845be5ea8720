import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useContext,
  useEffect,
  useMemo,
  useState,
} from 'react';

import type { IconName } from '@/constants/icons';

import { useRequiredContext } from './useRequiredContext';

export interface Toast {
  message: string;
  icon: IconName;
  /** Adds an Undo button and extends the time on screen. */
  onUndo?: () => void;
}

interface ToastControls {
  showToast: (toast: Toast) => void;
  dismissToast: (toast: Toast) => void;
}

const TOAST_DURATION_MS = 2_500;
const UNDO_TOAST_DURATION_MS = 8_000;

const VisibleToastContext = createContext<Toast | undefined>(undefined);
const ToastControlsContext = createContext<ToastControls | null>(null);

/**
 * Keeps toasts in a stack and shows the top one. A new toast covers undoable toasts instead of
 * replacing them, so each Undo reveals the previous one.
 */
export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const [toasts, setToasts] = useState<Toast[]>([]);
  const visibleToast = toasts.at(-1);

  const controls = useMemo<ToastControls>(
    () => ({
      showToast: (toast) => setToasts((stack) => [...stack.filter(({ onUndo }) => onUndo), toast]),
      dismissToast: (toast) => setToasts((stack) => stack.filter((entry) => entry !== toast)),
    }),
    [],
  );

  useEffect(() => {
    if (!visibleToast) return undefined;
    const timer = visibleToast.onUndo
      ? setTimeout(() => setToasts([]), UNDO_TOAST_DURATION_MS)
      : setTimeout(() => controls.dismissToast(visibleToast), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [visibleToast, controls]);

  return (
    <ToastControlsContext value={controls}>
      <VisibleToastContext value={visibleToast}>{children}</VisibleToastContext>
    </ToastControlsContext>
  );
}

export function useToast(): ToastControls {
  return useRequiredContext(ToastControlsContext, 'ToastControlsContext');
}

export function useVisibleToast(): Toast | undefined {
  return useContext(VisibleToastContext);
}
