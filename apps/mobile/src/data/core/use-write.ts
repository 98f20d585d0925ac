import { useEffect, useRef, useState } from 'react';
import { i18n } from '../../i18n/i18n';
import { describeError } from '../../i18n/problems';
import { type Notice, toast } from '../../platform/toast';
import { failureOf, isWorthRetrying } from './failure';

export interface WriteOptions<Result> {
  onSuccess?: (result: Result) => void;
  /** Return true once the error has been dealt with; otherwise it is shown in the usual way. */
  onError?: (error: unknown) => boolean | undefined;
}

export interface Write<Input extends unknown[]> {
  /** Never rejects, and does nothing while the last call is still running. */
  run(...input: Input): Promise<void>;
  busy: boolean;
}

/** Sends a write now or never. A refusal gets a toast, and a failure one that offers a retry. */
export function useWrite<Input extends unknown[], Result>(
  write: (...input: Input) => Promise<Result>,
  options: WriteOptions<Result> = {},
): Write<Input> {
  const [busy, setBusy] = useState(false);
  const running = useRef(false);
  const offer = useRef<Notice | undefined>(undefined);
  const latest = useRef({ write, options });
  latest.current = { write, options };
  // A retry must not outlive its screen, nor the person who was signed in.
  useEffect(() => () => offer.current && toast.dismiss(offer.current), []);

  const report = (error: unknown, input: Input): void => {
    if (latest.current.options.onError?.(error)) return;
    if (failureOf(error)?.kind === 'signedOut') return;
    if (!failureOf(error)) console.error(error);
    const retry = { label: i18n.t('retry'), run: () => run(...input) };
    if (isWorthRetrying(error)) offer.current = toast.error(describeError(error), retry);
    else toast.error(describeError(error));
  };

  async function run(...input: Input): Promise<void> {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    if (offer.current) toast.dismiss(offer.current);
    try {
      const result = await latest.current.write(...input);
      latest.current.options.onSuccess?.(result);
    } catch (error) {
      report(error, input);
    } finally {
      running.current = false;
      setBusy(false);
    }
  }

  return { run, busy };
}
