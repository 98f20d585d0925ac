import type { TokenStore } from './token-store';

export const tokenStore: TokenStore = {
  usesCookie: true,
  read: async () => undefined,
  write: async () => undefined,
};
