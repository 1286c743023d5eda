import { AppState, Linking } from 'react-native';
import type { AppLifecycle } from './AppLifecycle';

export const nativeLifecycle: AppLifecycle = {
  subscribeToForeground(listener) {
    const subscription = AppState.addEventListener('change', state => {
      // iOS reports `inactive` under a system prompt or Control Centre, with the app still visible.
      if (state === 'active' || state === 'background') listener(state === 'active');
    });
    return () => subscription.remove();
  },
  getInitialUrl: async () => (await Linking.getInitialURL()) ?? null,
  subscribeToUrls(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
  openSettings: () => Linking.openSettings(),
};
