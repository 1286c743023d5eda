import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import type { ToastConfig } from 'react-native-toast-message';
import { spacing } from '../../theme/theme';
import { Banner } from './Banner';

const toastConfig: ToastConfig = {
  banner: ({ isVisible, text1 = '', props }) => (
    <View style={styles.toast}>{isVisible && <Banner message={text1} tone={props.tone} />}</View>
  ),
};

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return <Toast type="banner" config={toastConfig} topOffset={insets.top + spacing.sm} />;
}

const styles = StyleSheet.create({
  toast: { width: '100%', paddingHorizontal: spacing.sm, pointerEvents: 'none' },
});
