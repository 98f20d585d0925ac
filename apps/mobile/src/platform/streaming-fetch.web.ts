import type { streamingFetch as native } from './streaming-fetch';

export const streamingFetch: typeof native = (url, init) => fetch(url, init);
