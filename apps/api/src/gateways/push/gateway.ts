export interface PushPayload {
  title: string;
  body: string;
  /** What the app receives: `{bookingId, protocol, status}` for a booking. */
  data: Record<string, string>;
}

export interface PushRegistration {
  endpointId: string;
  sessionId: string;
}

/** A `reason` is a code, never the service's message, which may quote the token. */
export type PushOutcome =
  | { result: 'sent'; receiptId?: string }
  | { result: 'retry' | 'refused' | 'unregistered'; reason: string };

export interface PushGateway {
  /** Returns the endpoint that reaches the device with this token. */
  register(token: string): Promise<string>;
  /** Sends to one registration, so that a retry never repeats what another device already has. */
  send(userId: string, payload: PushPayload, registration: PushRegistration): Promise<PushOutcome>;
  unregister(token: string): Promise<void>;
  /** What became of earlier sends. A receipt that is not ready yet is left out. */
  receipts(receiptIds: string[]): Promise<Map<string, PushOutcome>>;
}
