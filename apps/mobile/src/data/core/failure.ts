import type { ProblemBody } from '@kickstand/contract';
import type { MessageCode } from '@kickstand/domain';
import type { AxiosResponse } from 'axios';
import { i18n } from '../../i18n/i18n';
import { describe, ReadableError } from '../../i18n/problems';

/** Every way in which a call can fail. After the first two, a write may have gone through. */
export type Failure =
  | { kind: 'unreachable' }
  | { kind: 'server'; code: MessageCode }
  | { kind: 'signedOut' }
  | { kind: 'refused'; code: MessageCode; problem: ProblemBody };

function wordsFor(failure: Failure): string {
  switch (failure.kind) {
    case 'unreachable':
      return i18n.t('failure.unreachable');
    case 'server':
      return describe(failure.code);
    case 'signedOut':
      return describe('unauthenticated');
    case 'refused':
      return describe(failure.problem.errors?.[0] ?? failure.problem);
  }
}

/** The only error that `api` throws. */
export class ApiError extends ReadableError {
  readonly failure: Failure;

  constructor(failure: Failure) {
    super(wordsFor(failure));
    this.failure = failure;
  }
}

export function failureOfReply(reply: AxiosResponse<ProblemBody | undefined> | undefined): Failure {
  if (!reply) return { kind: 'unreachable' };
  const problem = reply.data;
  // Without a code it is the page of a proxy or a captive portal, which proves nothing.
  if (!problem?.code) return { kind: 'server', code: 'unavailable' };
  if (reply.status >= 500) return { kind: 'server', code: problem.code };
  return { kind: 'refused', code: problem.code, problem };
}

export function failureOf(error: unknown): Failure | undefined {
  return error instanceof ApiError ? error.failure : undefined;
}

/** The API's problem, if it definitely refused the call. */
export function refusalOf(error: unknown): ProblemBody | undefined {
  const failure = failureOf(error);
  return failure?.kind === 'refused' ? failure.problem : undefined;
}

/** For a deletion's `catch`: a record that has gone already is what was wanted. */
export function throwUnlessGone(error: unknown): void {
  if (refusalOf(error)?.code !== 'not_found') throw error;
}

export function isWorthRetrying(error: unknown): boolean {
  const kind = failureOf(error)?.kind;
  return kind === 'unreachable' || kind === 'server';
}
