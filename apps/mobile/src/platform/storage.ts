import AsyncStorage from '@react-native-async-storage/async-storage';

/** Android cannot read back an entry above about 2 MB, and holds 6 MB in all. */
export const MAX_ENTRY_LENGTH = 900_000;

/** Small JSON values that outlive a restart. */
export const storage = {
  async read<Value>(key: string): Promise<Value | undefined> {
    const json = await AsyncStorage.getItem(key);
    return json === null ? undefined : JSON.parse(json);
  },

  write(key: string, value: unknown): Promise<void> {
    return AsyncStorage.setItem(key, JSON.stringify(value));
  },

  async remove(...keys: string[]): Promise<void> {
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  },

  async keys(prefix: string): Promise<string[]> {
    return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
  },
};

/** The same store, for callers that bring their own text. */
export const textStorage = AsyncStorage;
