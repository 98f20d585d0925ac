import type strings from '../../i18n/en/admin';

type Cause = keyof typeof strings.system.cause;

// The codes are nodemailer's with the mail server's status, Expo's, and the network's.
const CAUSES: readonly [RegExp, Cause][] = [
  [/^ETLS|CERT/, 'insecure'],
  [/^EAUTH|^ENOAUTH|\b53[045]$/, 'mailSignIn'],
  [/^ESENDER 5/, 'senderRefused'],
  [/^EENVELOPE 5/, 'addressRefused'],
  [/^(InvalidCredentials|MismatchSenderId|UNAUTHORIZED)$/, 'pushCredentials'],
  [/Rate|TOO_MANY|\b4(21|29|5\d)$/, 'busy'],
  [/^(ECONN|ESOCKET|EDNS|ETIMEDOUT|ENOTFOUND|EAI_|UND_ERR)/, 'unreachable'],
];

/** What an error code means to an administrator. */
export function causeOf(code: string): Cause {
  return CAUSES.find(([pattern]) => pattern.test(code))?.[1] ?? 'other';
}
