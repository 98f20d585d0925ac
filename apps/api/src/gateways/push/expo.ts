import { Expo, type ExpoPushMessage } from 'expo-server-sdk';
import { Agent, Pool } from 'undici';
import { createExpoBatcher } from './expo-batcher';
import { outcomeOf, requestFailure, TOO_BIG } from './expo-outcome';
import type { PushGateway, PushOutcome, PushPayload } from './gateway';

const TIMEOUT_MS = 10_000;
const DAY_IN_SECONDS = 86_400;
/** The app creates this channel before it asks for a token. */
const ANDROID_CHANNEL = 'service-updates';

export interface ExpoPushOptions {
  accessToken?: string;
  /** Where to connect in place of Expo's own address. */
  origin?: string;
  timeoutMs?: number;
  /** The SDK's first pause after a 429. */
  retryMinTimeout?: number;
}

export function createExpoPush(options: ExpoPushOptions = {}): PushGateway {
  const { origin, timeoutMs = TIMEOUT_MS, ...sdkOptions } = options;
  const limits = { connectTimeout: timeoutMs, headersTimeout: timeoutMs, bodyTimeout: timeoutMs };
  const httpAgent = origin ? new Pool(origin, limits) : new Agent(limits);
  const expo = new Expo({ ...sdkOptions, httpAgent });
  const post = createExpoBatcher(expo);

  return {
    // Expo keeps no list of devices: a token is its own endpoint, and there is nothing to release.
    register: async (token) => token,
    unregister: async () => {},

    async send(_userId, payload, { endpointId }) {
      if (!Expo.isExpoPushToken(endpointId)) {
        return { result: 'unregistered', reason: 'NotAnExpoToken' };
      }
      const message = toMessage(endpointId, payload);
      const outcome = await post(message);
      const tooBig = outcome.result === 'refused' && outcome.reason === TOO_BIG;
      return tooBig ? post({ ...message, body: undefined }) : outcome;
    },

    async receipts(receiptIds) {
      const outcomes = new Map<string, PushOutcome>();
      for (const chunk of expo.chunkPushNotificationReceiptIds(receiptIds)) {
        const receipts = await expo.getPushNotificationReceiptsAsync(chunk).catch((error) => {
          throw new Error(`Push receipts could not be read: ${requestFailure(error)}`);
        });
        for (const [id, receipt] of Object.entries(receipts)) outcomes.set(id, outcomeOf(receipt));
      }
      return outcomes;
    },
  };
}

function toMessage(to: string, payload: PushPayload): ExpoPushMessage {
  return {
    to,
    ...payload,
    // At normal priority a sleeping Android phone holds the message back.
    priority: 'high',
    sound: 'default',
    ttl: DAY_IN_SECONDS,
    channelId: ANDROID_CHANNEL,
  };
}
