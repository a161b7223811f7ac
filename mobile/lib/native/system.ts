import { setStringAsync } from 'expo-clipboard';
import { getCalendars } from 'expo-localization';
import { Linking, Share } from 'react-native';

import type { Unsubscribe } from './subscription.ts';

export interface SystemAdapter {
  getTimeZone: () => string;
  openSettings: () => Promise<void>;
  openUrl: (url: string) => Promise<void>;
  /** Calls `listener` with the URL that launched the app, if any, and with each later one. */
  subscribeToUrls: (listener: (url: string) => void) => Unsubscribe;
  shareText: (text: string) => Promise<void>;
  copyText: (text: string) => Promise<void>;
}

export const systemAdapter: SystemAdapter = {
  getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
  openSettings: () => Linking.openSettings(),
  async openUrl(url) {
    await Linking.openURL(url);
  },
  subscribeToUrls(listener) {
    void Linking.getInitialURL().then((url) => {
      if (url) {
        listener(url);
      }
    });
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
  async shareText(text) {
    await Share.share({ message: text });
  },
  async copyText(text) {
    await setStringAsync(text);
  },
};
