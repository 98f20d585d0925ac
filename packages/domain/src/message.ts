import type { BaseIssue } from 'valibot';
import type { en } from './messages/en';

export type MessageCode = keyof typeof en;
export type MessageValues = Readonly<Record<string, string | number>>;

/** Why something was refused, in a form that either side can put into the reader's language. */
export interface Message {
  readonly code: MessageCode;
  readonly values?: MessageValues;
}

const MARK = 'message:';

/** Packs a message into the plain string that a valibot action carries. */
export function invalid(code: MessageCode, values?: MessageValues): string {
  return MARK + JSON.stringify({ code, values });
}

/** Valibot's own wording is never used: it quotes the input, which may be a password. */
export function messageOf(issue: Pick<BaseIssue<unknown>, 'message' | 'input'>): Message {
  if (issue.message.startsWith(MARK)) return JSON.parse(issue.message.slice(MARK.length));
  return { code: issue.input === undefined || issue.input === null ? 'required' : 'invalid' };
}
