import type { PushGateway, PushPayload, PushRegistration } from './gateway';

const MESSAGES_KEPT = 1000;

export interface LocalPushMessage {
  userId: string;
  payload: PushPayload;
  registration: PushRegistration;
}

export interface LocalPush extends PushGateway {
  /** The latest messages, oldest first. */
  readonly sent: readonly LocalPushMessage[];
}

/** The stand-in for Expo's service: records each message and hands it to the running app. */
export function createLocalPush(deliver: (message: LocalPushMessage) => Promise<void>): LocalPush {
  let sent: LocalPushMessage[] = [];
  return {
    get sent() {
      return sent;
    },
    register: async (token) => token,
    async send(userId, payload, registration) {
      const message = { userId, payload, registration };
      await deliver(message);
      if (sent.push(message) > MESSAGES_KEPT) sent.shift();
      return { result: 'sent' };
    },
    async unregister(token) {
      sent = sent.filter(({ registration }) => registration.endpointId !== token);
    },
    receipts: async () => new Map(),
  };
}
