import { LOCALES, type Locale } from '@kickstand/domain';
import { atom, getDefaultStore, useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';
import { deviceSettings } from '../platform/device';
import { storage } from '../platform/storage';
import { i18n } from './i18n';

export type LanguageChoice = Locale | 'device';

/** Each in its own language, so that someone who is lost can find theirs. */
export const LANGUAGE_NAMES: Record<Locale, string> = { en: 'English', 'pt-BR': 'Português' };

const KEY = 'language';
const choiceAtom = atom<LanguageChoice>('device');

export function sameLanguage(tag: string, other: string): boolean {
  return tag.split('-')[0] === other.split('-')[0];
}

function deviceLanguage(): Locale {
  const spoken = deviceSettings().languages.flatMap((tag) =>
    LOCALES.filter((locale) => sameLanguage(locale, tag)),
  );
  return spoken[0] ?? 'en';
}

async function apply(choice: LanguageChoice): Promise<void> {
  getDefaultStore().set(choiceAtom, choice);
  await i18n.changeLanguage(choice === 'device' ? deviceLanguage() : choice);
}

export async function restoreLanguage(): Promise<void> {
  await apply((await storage.read<LanguageChoice>(KEY)) ?? 'device');
}

export async function chooseLanguage(choice: LanguageChoice): Promise<void> {
  await Promise.all([apply(choice), storage.write(KEY, choice)]);
}

export function useLanguageChoice(): LanguageChoice {
  return useAtomValue(choiceAtom);
}

/** The language on screen. */
export function useLanguage(): Locale {
  return useTranslation().i18n.language as Locale;
}
