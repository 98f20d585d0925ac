import { RateLimiterMemory, type RateLimiterRes } from 'rate-limiter-flexible';
import { Problem } from './problem';

export const REQUESTS_PER_MINUTE = 3000;

/**
 * Stops one account, or one address that is not signed in, from swamping this process. Limits
 * against guessing are stricter and shared by all instances; they belong to the auth module.
 */
export function createFloodGuard(perMinute: number): (caller: string) => Promise<unknown> {
  const limiter = new RateLimiterMemory({ points: perMinute, duration: 60 });
  return (caller) =>
    limiter.consume(caller).catch(({ msBeforeNext }: RateLimiterRes) => {
      throw new Problem(429, 'rate_limited', { retryAfterSeconds: Math.ceil(msBeforeNext / 1000) });
    });
}
