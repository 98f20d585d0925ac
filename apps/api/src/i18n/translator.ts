import type { Locale } from '@kickstand/domain';
import { createInstance } from 'i18next';

export type Translate<Key> = (key: Key, values?: Record<string, unknown>) => string;

/**
 * Gives a module its own strings in each language. English sets the keys, so a key that another
 * language lacks does not compile.
 */
export function createTranslator<Key extends string>(strings: {
  en: Record<Key, string>;
  'pt-BR': Record<NoInfer<Key>, string>;
}): (locale: Locale) => Translate<Key> {
  const i18n = createInstance({
    resources: { en: { translation: strings.en }, 'pt-BR': { translation: strings['pt-BR'] } },
    lng: 'en',
    initAsync: false,
    keySeparator: false,
    // Mail and push are plain text, so there is no markup to escape.
    interpolation: { escapeValue: false },
  });
  void i18n.init();
  return (locale) => (key, values) => i18n.t(key as string, { lng: locale, replace: values });
}
