import { APP_URL_PREFIX } from '@bunchline/core/contract/links.ts';
import { systemAdapter, type SystemAdapter } from '@bunchline/mobile/lib/native/system.ts';

import { browserDialogs } from './dialogs.tsx';

async function showMessage(title: string, message: string): Promise<void> {
  await browserDialogs.requestConfirmation({
    title,
    message,
    confirmLabel: 'OK',
    cancelLabel: 'Cancel',
  });
}

export const browserSystem: SystemAdapter = {
  ...systemAdapter,
  openSettings: () => showMessage('Settings', 'A phone opens its settings for Bunchline here.'),
  shareText: (text) => showMessage('Share sheet', text),
  // The fragment acts as a deep link: #join/ABCD2345 is bunchline://join/ABCD2345.
  subscribeToUrls(listener) {
    function openFragment(): void {
      if (location.hash) {
        listener(APP_URL_PREFIX + location.hash.slice(1));
        history.replaceState(null, '', location.pathname);
      }
    }
    openFragment();
    addEventListener('hashchange', openFragment);
    return () => removeEventListener('hashchange', openFragment);
  },
};
