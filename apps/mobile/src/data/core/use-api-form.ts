import { type Message, type MessageCode, messageOf } from '@kickstand/domain';
import { useEffect, useState } from 'react';
import {
  type DeepPartial,
  type DefaultValues,
  type FieldErrors,
  type FieldPath,
  type FieldValues,
  get,
  set,
  type UseFormReturn,
  useForm,
} from 'react-hook-form';
import * as v from 'valibot';
import { describe } from '../../i18n/problems';
import { openDraft } from './drafts';
import { refusalOf } from './failure';
import { useWrite, type WriteOptions } from './use-write';

interface FormOptions<Values extends FieldValues, Output, Result> extends WriteOptions<Result> {
  schema: v.GenericSchema<Values, Output>;
  defaults: NoInfer<DeepPartial<Values>>;
  /** Keeps what is typed, under this name, until it has been saved. */
  draft?: string;
  /** Asked once the values are valid. Resolve to false to stop. */
  confirm?: (output: Output) => Promise<boolean> | boolean;
  save: (output: Output, typed: Values) => Promise<Result>;
  /** Shows these refusals beside a field, and not above the form. */
  fieldOf?: Partial<Record<MessageCode, NoInfer<FieldPath<Values>>>>;
}

export interface ApiForm<Values extends FieldValues> extends UseFormReturn<Values> {
  submit(): Promise<void>;
  busy: boolean;
  /** A refusal that belongs to no field on screen. */
  error: string | undefined;
  /** Present while the form shows an earlier draft. It puts the defaults back. */
  discardDraft: (() => void) | undefined;
}

type FieldMessage = Message & { field: string };

const SECRET = /password|token|^code$/i;

function messagesOf(schema: v.GenericSchema, values: unknown): FieldMessage[] {
  const { issues = [] } = v.safeParse(schema, values, { abortPipeEarly: true });
  return issues.map((issue) => ({ ...messageOf(issue), field: v.getDotPath(issue) ?? 'form' }));
}

function errorsOf<Values extends FieldValues>(messages: FieldMessage[]): FieldErrors<Values> {
  const errors = {};
  for (const { field, ...message } of messages) {
    if (!get(errors, field)) set(errors, field, { type: 'schema', message: describe(message) });
  }
  return errors;
}

/** Only what was changed, so that an old draft does not undo someone else's later edit. */
function draftOf(values: FieldValues, defaults: FieldValues): FieldValues | undefined {
  const text = (value: unknown): string => JSON.stringify(value ?? '');
  const changed = Object.entries(values).filter(
    ([name, value]) => !SECRET.test(name) && text(value) !== text(defaults[name]),
  );
  return changed.length > 0 ? JSON.parse(JSON.stringify(Object.fromEntries(changed))) : undefined;
}

/** A form that is checked by the API's own schema and loses nothing when saving fails. */
export function useApiForm<Values extends FieldValues, Output, Result>(
  options: FormOptions<Values, Output, Result>,
): ApiForm<Values> {
  const { schema, confirm, save, fieldOf, onSuccess, onError } = options;
  const [draft] = useState(() => (options.draft ? openDraft<object>(options.draft) : undefined));
  const [defaults, setDefaults] = useState(options.defaults as DefaultValues<Values>);
  const [restored, setRestored] = useState(() => draft?.read() !== undefined);
  const [error, setError] = useState<string>();
  const form = useForm<Values>({
    defaultValues: { ...defaults, ...draft?.read() },
    resolver(values) {
      const messages = messagesOf(schema, values);
      return messages.length > 0
        ? { values: {}, errors: errorsOf(messages) }
        : { values, errors: {} };
    },
  });

  useEffect(() => {
    const callback = ({ values }: { values: Values }): void =>
      draft?.write(draftOf(values, defaults));
    return form.subscribe({ formState: { values: true }, callback });
  }, [form, draft, defaults]);

  const showStray = (messages: readonly FieldMessage[]): void => {
    const shown = [...form.control._names.mount];
    const stray = messages.find(({ field }) => !shown.some((n) => `${field}.`.startsWith(`${n}.`)));
    setError(stray && describe(stray));
  };

  const showRefusal = (failure: unknown): boolean => {
    const problem = refusalOf(failure);
    if (!problem) return false;
    const whole = { ...problem, field: fieldOf?.[problem.code] ?? 'form' };
    const messages = problem.errors?.length ? problem.errors : [whole];
    for (const [index, message] of messages.entries()) {
      const fieldError = { type: 'server', message: describe(message) };
      form.setError(message.field as FieldPath<Values>, fieldError, { shouldFocus: index === 0 });
    }
    showStray(messages);
    return true;
  };

  const send = async (typed: Values): Promise<void> => {
    setError(undefined);
    const output = v.parse(schema, typed);
    if (confirm && !(await confirm(output))) return;
    const result = await save(output, typed);
    draft?.write(undefined);
    setDefaults(typed as DefaultValues<Values>);
    setRestored(false);
    onSuccess?.(result);
  };

  const { run, busy } = useWrite(
    () => form.handleSubmit(send, () => showStray(messagesOf(schema, form.getValues())))(),
    { onError: (failure) => onError?.(failure) || showRefusal(failure) },
  );

  const discardDraft = (): void => {
    form.reset(defaults);
    setRestored(false);
  };

  return { ...form, submit: run, busy, error, discardDraft: restored ? discardDraft : undefined };
}
