import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

export type ToastType = 'success' | 'error' | 'reminder';

export interface ToastProps {
  action?: { label: string; onPress: () => void };
}

export function showToast(type: ToastType, message: string, action?: ToastProps['action']): void {
  const visibilityTime = action || type === 'error' ? 7000 : 4000;
  Toast.show({ type, text1: message, props: { action }, visibilityTime });
  AccessibilityInfo.announceForAccessibility(message);
}
