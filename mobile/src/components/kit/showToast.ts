import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { describeError } from '../../text/describeError';
import type { Tone } from './tones';

export function showToast(message: string, tone: Tone = 'success'): void {
  Toast.show({ type: 'banner', text1: message, props: { tone } });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorToast(error: unknown): void {
  showToast(describeError(error), 'error');
}
