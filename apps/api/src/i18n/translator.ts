import { createInstance } from 'i18next';

export type Language = 'en' | 'pt-BR';
export type Translate<Key> = (key: Key, values?: Record<string, unknown>) => string;

/**
 * Gives a module its own strings in each language. English sets the keys, so a key that another
 * language lacks does not compile. A user who has chosen no language gets English.
 */
export function createTranslator<Key extends string>(strings: {
  en: Record<Key, string>;
  'pt-BR': Record<NoInfer<Key>, string>;
}): (language: Language | null | undefined) => Translate<Key> {
  const i18n = createInstance({
    resources: { en: { translation: strings.en }, 'pt-BR': { translation: strings['pt-BR'] } },
    lng: 'en',
    initAsync: false,
    keySeparator: false,
    // Mail and push are plain text, so there is no markup to escape.
    interpolation: { escapeValue: false },
  });
  void i18n.init();
  return (language) => (key, values) =>
    i18n.t(key as string, { lng: language ?? 'en', replace: values });
}
