export function createFakeSystem() {
  const urlListeners = new Set<(url: string) => void>();
  const system = {
    timeZone: 'UTC',
    settingsOpenCount: 0,
    openedUrls: [] as string[],
    sharedTexts: [] as string[],
    clipboardText: '',
    receiveUrl: (url: string) => urlListeners.forEach((listener) => listener(url)),

    getTimeZone: () => system.timeZone,
    async openSettings() {
      system.settingsOpenCount += 1;
    },
    async openUrl(url: string) {
      system.openedUrls.push(url);
    },
    subscribeToUrls(listener: (url: string) => void) {
      urlListeners.add(listener);
      return () => void urlListeners.delete(listener);
    },
    async shareText(text: string) {
      system.sharedTexts.push(text);
    },
    async copyText(text: string) {
      system.clipboardText = text;
    },
  };
  return system;
}
