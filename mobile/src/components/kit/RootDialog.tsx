import { useEffect } from 'react';
import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { DialogContent } from './DialogContent';
import type { DialogProps } from './DialogContent';
import { useSystemBack } from './useSystemBack';

/**
 * A question that can open at any time, mounted at the app's root. It is not a `Modal`, because iOS
 * cannot present one while a `Dialog` is open.
 */
export function RootDialog(dialogProps: DialogProps): ReactElement {
  const { title, onDismiss } = dialogProps;
  useSystemBack(true, onDismiss);
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);
  return (
    <View
      role="alertdialog"
      aria-label={title}
      accessibilityViewIsModal
      style={StyleSheet.absoluteFill}
    >
      <DialogContent {...dialogProps} />
    </View>
  );
}
