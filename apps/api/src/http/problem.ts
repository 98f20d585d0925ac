import type { FieldProblem, ProblemBody } from '@kickstand/contract';
import type { Message, MessageCode, MessageValues } from '@kickstand/domain';
import { en } from '@kickstand/domain/messages/en/index';
import { createTranslator } from '../i18n/translator';

// Replies are worded for developers; the app words a code in its user's language.
const inEnglish = createTranslator({ en, 'pt-BR': en })('en');

type FieldMessage = Omit<FieldProblem, 'message'>;

interface ProblemDetails {
  readonly values?: MessageValues;
  readonly fields?: readonly FieldMessage[];
  readonly retryAfterSeconds?: number;
  readonly endsConnection?: boolean;
}

/** A refusal that the caller should see. Throwing one rolls the transaction back. */
export class Problem extends Error {
  override readonly name = 'Problem';

  constructor(
    readonly status: number,
    readonly code: MessageCode,
    readonly details: ProblemDetails = {},
  ) {
    super(code);
  }

  toBody(): ProblemBody {
    const { values, fields } = this.details;
    return {
      status: this.status,
      code: this.code,
      values,
      title: inEnglish(this.code, values),
      errors: fields?.map((field) => ({ ...field, message: inEnglish(field.code, field.values) })),
    };
  }
}

/** Also the answer for what belongs to another owner or unit. */
export function notFound(): Problem {
  return new Problem(404, 'not_found');
}

export function found<Row>(row: Row | undefined): Row {
  if (row === undefined) throw notFound();
  return row;
}

/** A refusal that a form shows beside one field. */
export function fieldProblem(field: string, message: Message, status = 400): Problem {
  return new Problem(status, message.code, {
    values: message.values,
    fields: [{ field, ...message }],
  });
}

/** Throws what a domain rule objects to, if anything. */
export function refuseIf(refusal: MessageCode | undefined): void {
  if (refusal) throw new Problem(refusal === 'forbidden' ? 403 : 409, refusal);
}
