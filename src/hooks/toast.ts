import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { describeError } from '@/i18n/errorMessages';

export type ToastType = 'success' | 'error' | 'notification';

type ToastOptions = { type?: ToastType; detail?: string; onPress?(): void };

export function showToast(
  message: string,
  { type = 'success', detail, onPress }: ToastOptions = {},
): void {
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({
    type,
    text1: message,
    text2: detail,
    onPress() {
      Toast.hide();
      onPress?.();
    },
  });
}

export function showErrorToast(error: unknown): void {
  showToast(describeError(error), { type: 'error' });
}
