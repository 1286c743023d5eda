import { AppState, Linking } from 'react-native';
import type { AppLifecycle } from './AppLifecycle';

let reportedInitialUrl: string | null = null;

export const nativeLifecycle: AppLifecycle = {
  subscribeToForeground(listener) {
    const subscription = AppState.addEventListener('change', state => {
      // iOS reports `inactive` under a system prompt or Control Centre, with the app still visible.
      if (state === 'active' || state === 'background') listener(state === 'active');
    });
    return () => subscription.remove();
  },
  async getInitialUrl() {
    const url = (await Linking.getInitialURL()) ?? null;
    if (url === reportedInitialUrl) return null;
    reportedInitialUrl = url;
    return url;
  },
  subscribeToUrls(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
  openSettings: () => Linking.openSettings(),
};
