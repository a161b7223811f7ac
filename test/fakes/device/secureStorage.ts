export function createFakeSecureStorage() {
  const items = new Map<string, string>();
  let isReadable = true;
  return {
    setReadable(value: boolean) {
      isReadable = value;
    },
    async getItem(key: string) {
      if (!isReadable) {
        throw new Error('The keychain is locked');
      }
      return items.get(key) ?? null;
    },
    async setItem(key: string, value: string) {
      items.set(key, value);
    },
    async removeItem(key: string) {
      items.delete(key);
    },
  };
}
