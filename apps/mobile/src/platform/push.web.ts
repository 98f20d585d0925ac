import type { PushAdapter } from './push';

const stop = (): void => undefined;

/** A browser gets no system push: the event stream and mail do that work. */
export const push: PushAdapter = {
  createChannel: async () => undefined,
  watchToken: () => stop,
  listen: () => stop,
};
