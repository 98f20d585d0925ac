import { atom, getDefaultStore } from 'jotai';

export interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  /** "Cancel" unless given. Give one when the action itself is a cancellation. */
  cancelLabel?: string;
  destructive?: boolean;
}

export const openQuestionAtom = atom<(Question & { answer(yes: boolean): void }) | null>(null);

/** Asks in a dialog, on phones and on the web, where `Alert` does nothing. */
export function confirm(question: Question): Promise<boolean> {
  const store = getDefaultStore();
  store.get(openQuestionAtom)?.answer(false);
  return new Promise((resolve) => {
    const answer = (yes: boolean): void => {
      store.set(openQuestionAtom, null);
      resolve(yes);
    };
    store.set(openQuestionAtom, { ...question, answer });
  });
}
