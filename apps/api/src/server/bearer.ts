import { createHash, timingSafeEqual } from 'node:crypto';

const digest = (text: string): Buffer => createHash('sha256').update(text).digest();

/** Whether a request carries `secret` as its Bearer token. With no secret, none does. */
export function bears(request: Request, secret: string | undefined): boolean {
  const given = request.headers.get('Authorization') ?? '';
  return !!secret && timingSafeEqual(digest(given), digest(`Bearer ${secret}`));
}
