import type { Message } from '@kickstand/domain';

export const PROBLEM_CONTENT_TYPE = 'application/problem+json';

export interface FieldProblem extends Message {
  /** A dotted path into the body or query, such as `hours.mon`. */
  readonly field: string;
  readonly message: string;
}

/** Every error reply (RFC 9457). `code` is stable; `title` and `message` are English for people. */
export interface ProblemBody extends Message {
  readonly status: number;
  readonly title: string;
  readonly errors?: readonly FieldProblem[];
}
