import { useMemo } from 'react';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { useHaptics } from './useHaptics';

interface ToastAction {
  label: string;
  onPress(): void;
}

export interface ToastProps {
  action?: ToastAction;
}

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 6000;

function showToast(type: 'success' | 'error', message: string, action?: ToastAction) {
  const visibilityTime = action || type === 'error' ? LONG_DURATION_MS : SHORT_DURATION_MS;
  Toast.show({ type, text1: message, visibilityTime, props: { action } satisfies ToastProps });
  AccessibilityInfo.announceForAccessibility(message);
}

export function useToast() {
  const playHaptic = useHaptics();
  return useMemo(
    () => ({
      // Deferred, so that a sheet which closes in the same update does not take the toast with it.
      showSuccess: (message: string, action?: ToastAction) =>
        void setTimeout(() => showToast('success', message, action)),
      showError(message: string) {
        playHaptic('error');
        setTimeout(() => showToast('error', message));
      },
    }),
    [playHaptic],
  );
}
