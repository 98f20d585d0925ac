import { setImmediate, setTimeout } from 'node:timers/promises';
import { Expo, type ExpoPushMessage } from 'expo-server-sdk';
import { type ExpoRequestError, outcomeOf, requestFailure } from './expo-outcome';
import type { PushOutcome } from './gateway';

const MESSAGES_PER_SECOND = 600;

interface Waiting {
  message: ExpoPushMessage;
  resolve(outcome: PushOutcome): void;
}

/** Gathers messages that are sent together into as few requests as Expo's limits allow. */
export function createExpoBatcher(expo: Expo): (message: ExpoPushMessage) => Promise<PushOutcome> {
  const waiting: Waiting[] = [];
  let flushing = false;

  async function flush(): Promise<void> {
    flushing = true;
    await setImmediate();
    while (waiting.length > 0) {
      const batch = waiting.splice(0, Expo.pushNotificationChunkSizeLimit);
      void post(expo, batch);
      await setTimeout((batch.length / MESSAGES_PER_SECOND) * 1000);
    }
    flushing = false;
  }

  return (message) =>
    new Promise((resolve) => {
      waiting.push({ message, resolve });
      if (!flushing) void flush();
    });
}

async function post(expo: Expo, batch: Waiting[]): Promise<void> {
  try {
    const tickets = await expo.sendPushNotificationsAsync(batch.map(({ message }) => message));
    for (const [index, ticket] of tickets.entries()) batch[index]?.resolve(outcomeOf(ticket));
  } catch (thrown) {
    const error = thrown as ExpoRequestError;
    const parts = split(batch, error);
    if (parts.length > 1) await Promise.all(parts.map((part) => post(expo, part)));
    else
      for (const { resolve } of batch) resolve({ result: 'retry', reason: requestFailure(error) });
  }
}

/** The smaller batches that a refusal asks for, or the batch itself. */
function split(batch: Waiting[], { code, details }: ExpoRequestError): Waiting[][] {
  if (code === 'PUSH_TOO_MANY_EXPERIENCE_IDS') {
    const projects = Object.values(details ?? {}).filter(Array.isArray);
    return groups(batch, ({ message }) => projects.findIndex((list) => list.includes(message.to)));
  }
  if (code === 'PUSH_TOO_MANY_NOTIFICATIONS') return groups(batch, (_, index) => index % 2);
  return [batch];
}

function groups<T>(items: T[], keyOf: (item: T, index: number) => number): T[][] {
  const keys = items.map(keyOf);
  return [...new Set(keys)].map((key) => items.filter((_, index) => keys[index] === key));
}
