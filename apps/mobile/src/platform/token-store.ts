import * as SecureStore from 'expo-secure-store';
import { storage } from './storage';

const TOKEN = 'kickstand.refresh-token';
const INSTALLED = 'installed';
// A push may wake the app while the phone is locked, and a backup must not carry the token away.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export interface TokenStore {
  /** The browser holds the refresh token in an HttpOnly cookie, which the app never sees. */
  readonly usesCookie: boolean;
  read(): Promise<string | undefined>;
  write(token: string | undefined): Promise<void>;
}

/** The iOS keychain survives an uninstall, and would sign in whoever installs the app next. */
async function wipeOnFirstLaunch(): Promise<void> {
  if (await storage.read(INSTALLED)) return;
  await SecureStore.deleteItemAsync(TOKEN, options);
  await storage.write(INSTALLED, true);
}

export const tokenStore: TokenStore = {
  usesCookie: false,

  async read() {
    await wipeOnFirstLaunch();
    return (await SecureStore.getItemAsync(TOKEN, options)) ?? undefined;
  },

  async write(token) {
    await wipeOnFirstLaunch();
    if (token) await SecureStore.setItemAsync(TOKEN, token, options);
    else await SecureStore.deleteItemAsync(TOKEN, options);
  },
};
