export function createFakeAppState() {
  const listeners = new Set<(isForeground: boolean) => void>();
  let isForeground = true;
  return {
    isForeground: () => isForeground,
    subscribe(listener: (isForeground: boolean) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    setForeground(value: boolean) {
      isForeground = value;
      listeners.forEach((listener) => listener(value));
    },
    endProcess: () => listeners.clear(),
  };
}
