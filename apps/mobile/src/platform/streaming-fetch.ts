import { fetch } from 'expo/fetch';

type StreamingFetch = (
  url: string,
  init: { headers: Record<string, string>; signal: AbortSignal },
) => Promise<{ status: number; body: ReadableStream<Uint8Array> | null }>;

/** Hands a reply over as it arrives, which React Native's own fetch and axios cannot. */
export const streamingFetch: StreamingFetch = (url, init) => fetch(url, init);
