import { createHmac } from 'node:crypto';
import { digestOf, randomSecret } from './secrets';

// A refresh token is `family.secret`. The family lasts as long as the sign-in, so any old token
// still names it. Each secret is derived from the token before, so a device whose reply was lost
// can be given the very same token again, although the database holds only digests.

export function firstToken(): string {
  return `${randomSecret()}.${randomSecret()}`;
}

function familyOf(token: string): string {
  return token.split('.')[0] ?? '';
}

export function familyDigestOf(token: string): string {
  return digestOf(familyOf(token));
}

export function tokenAfter(token: string, rotationKey: string): string {
  return `${familyOf(token)}.${createHmac('sha256', rotationKey).update(token).digest('base64url')}`;
}
