import { atom, useAtom, useAtomValue } from 'jotai';
import { type ReactElement, useEffect, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { openQuestionAtom } from './confirm';
import { SheetFrame } from './SheetFrame';
import { Text } from './Text';
import { Toasts } from './Toasts';

const hostsAtom = atom<readonly string[]>([]);

/**
 * Where toasts and `confirm` appear. A native modal covers everything outside it, so the app and
 * each open sheet hold one of these, and the newest does the showing.
 */
export function Overlays(): ReactElement {
  const id = useId();
  const [hosts, setHosts] = useAtom(hostsAtom);
  useEffect(() => {
    setHosts((others) => [...others, id]);
    return () => setHosts((all) => all.filter((host) => host !== id));
  }, [id, setHosts]);
  const newest = hosts.at(-1) === id;
  return (
    <>
      {newest && <OpenQuestion />}
      {newest && <Toasts />}
    </>
  );
}

function OpenQuestion(): ReactElement | null {
  const { t } = useTranslation();
  const question = useAtomValue(openQuestionAtom);
  if (!question) return null;
  const { title, message, confirmLabel, cancelLabel, destructive, answer } = question;
  const buttons = (
    <>
      <Button
        variant={destructive ? 'danger' : 'filled'}
        label={confirmLabel}
        onPress={() => answer(true)}
      />
      <Button label={cancelLabel ?? t('cancel')} onPress={() => answer(false)} />
    </>
  );
  return (
    <SheetFrame title={title} onClose={() => answer(false)} footer={buttons}>
      {message ? <Text ink="muted">{message}</Text> : null}
    </SheetFrame>
  );
}
