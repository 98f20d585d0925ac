import type { Locale } from '@kickstand/domain';
import { type BackendModule, createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { builtIn, loaders, type Namespace } from './bundles';

const lazyBundles: BackendModule = {
  type: 'backend',
  init: () => undefined,
  read(language, namespace, done) {
    loaders[language as Locale][namespace as Namespace]?.().then(
      (bundle) => done(null, bundle.default),
      (error: Error) => done(error, false),
    );
  },
};

export const i18n = createInstance().use(lazyBundles).use(initReactI18next);

i18n.init({
  lng: 'en',
  fallbackLng: 'en',
  load: 'currentOnly',
  resources: { en: builtIn },
  partialBundledLanguages: true,
  ns: Object.keys(builtIn),
  defaultNS: 'common',
  initAsync: false,
  // React escapes text, and printouts go through the `html` tag.
  interpolation: { escapeValue: false },
  react: { useSuspense: false },
});

export function loadWorkshopStrings(): Promise<void> {
  return i18n.loadNamespaces(['staff', 'admin']);
}
