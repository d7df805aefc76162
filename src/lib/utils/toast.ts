import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { getErrorMessage, hasErrorCode } from '@/lib/api/errors';
import { i18n } from '@/lib/i18n';

import { playHaptic } from './haptics';

export type ToastKind = 'success' | 'error' | 'offline' | 'points';

export function showToast(kind: ToastKind, message: string): void {
  Toast.show({ type: kind, text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorToast(error: unknown): void {
  showToast(hasErrorCode(error, 'offline') ? 'offline' : 'error', getErrorMessage(error));
}

/** Shows nothing for an action that earned no points. */
export function showPointsToast(pointsAwarded: number): void {
  if (pointsAwarded > 0) {
    playHaptic('success');
    showToast('points', i18n.t('pointsEarned', { count: pointsAwarded }));
  }
}
