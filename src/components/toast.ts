import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

import { getErrorMessage, UserFacingError } from '@/domain/errors';

export interface Toast {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress(): unknown };
  /** Runs on timeout, on replacement and when the app leaves the foreground, but not on `action`. */
  onExpire?(): void;
}

export const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Replaces the current toast; null only expires it. */
export function showToast(toast: Toast | null): void {
  const previous = useToast.getState().toast;
  useToast.setState({ toast });
  previous?.onExpire?.();
  if (toast) AccessibilityInfo.announceForAccessibility(toast.message);
}

export function showErrorToast(error: unknown): void {
  if (!(error instanceof UserFacingError)) console.error(error);
  showToast({ message: getErrorMessage(error), isError: true });
}
