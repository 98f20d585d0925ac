import type { ExpoPushReceipt, ExpoPushTicket } from 'expo-server-sdk';
import type { PushOutcome } from './gateway';

export const TOO_BIG = 'MessageTooBig';

/** What the SDK throws when a whole request fails. */
export interface ExpoRequestError {
  code?: string;
  statusCode?: number;
  details?: unknown;
  cause?: { code?: string };
}

export function outcomeOf(reply: ExpoPushTicket | ExpoPushReceipt): PushOutcome {
  if (reply.status === 'ok') {
    return { result: 'sent', receiptId: 'id' in reply ? reply.id : undefined };
  }
  const reason = reply.details?.error ?? 'UnknownError';
  if (reason === 'DeviceNotRegistered') return { result: 'unregistered', reason };
  if (reason === TOO_BIG) return { result: 'refused', reason };
  // Rate limits pass, and wrong credentials get fixed: the token and the message are still good.
  return { result: 'retry', reason };
}

export function requestFailure({ code, statusCode, cause }: ExpoRequestError): string {
  return code ?? cause?.code ?? (statusCode ? `HTTP ${statusCode}` : 'UnreadableReply');
}
