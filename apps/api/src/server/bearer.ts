import { isSameSecret } from '../modules/auth/secrets';

/** Whether a request carries `secret` as its Bearer token. With no secret, none does. */
export function bears(request: Request, secret: string | undefined): boolean {
  return !!secret && isSameSecret(request.headers.get('Authorization') ?? '', `Bearer ${secret}`);
}
