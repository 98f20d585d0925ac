import type { Message, MessageCode } from '@kickstand/domain';
import { i18n } from './i18n';

/** An error whose message is already in the reader's words and language. */
export class ReadableError extends Error {}

/** Words a problem code or field message of the shared catalogue. */
export function describe(message: Message | MessageCode): string {
  const { code, values } = typeof message === 'string' ? { code: message, values: {} } : message;
  // The code is only known at run time, so neither it nor its values can be checked here.
  const translate = i18n.t as (key: string, options: object) => string;
  // A newer server may send a code that this release has never heard of.
  const defaultValue = i18n.t('failure.unexpected');
  return translate(code, { ns: 'messages', replace: values, count: values?.count, defaultValue });
}

export function describeError(error: unknown): string {
  return error instanceof ReadableError ? error.message : i18n.t('failure.unexpected');
}
