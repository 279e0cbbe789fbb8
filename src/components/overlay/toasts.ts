import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

import { messageOf } from '../../utils/messageOf';

export type ToastContent = {
  message: string;
  tone?: 'success' | 'danger' | 'info';
  action?: { label: string; onPress: () => void };
};

/** Kept outside the toast's view, so that a toast outlives the sheet over which it first showed. */
export const useToast = create<{ current?: ToastContent }>(() => ({}));

export function showToast(message: string, options: Omit<ToastContent, 'message'> = {}): void {
  useToast.setState({ current: { message, ...options } });
  AccessibilityInfo.announceForAccessibility(message);
}

export function hideToast(): void {
  useToast.setState({ current: undefined });
}

/** For `.catch(showFailure)`. */
export function showFailure(failure: unknown): void {
  showToast(messageOf(failure), { tone: 'danger' });
}
