import { atom, useAtom } from 'jotai';
import { useDraft } from '../../data/core/drafts';

interface Carried {
  email: string;
  password: string;
}

const passwordAtom = atom('');

/**
 * What one screen hands to the next. The address outlives a restart, as the person goes to fetch
 * their code; the password is only ever in memory.
 */
export function useCarried(): [Carried, carry: (next: Partial<Carried>) => void] {
  const [{ email }, updateDraft] = useDraft('address', { email: '' });
  const [password, setPassword] = useAtom(passwordAtom);
  const carry = (next: Partial<Carried>): void => {
    if (next.email !== undefined) updateDraft({ email: next.email });
    setPassword(next.password ?? '');
  };
  return [{ email, password }, carry];
}
