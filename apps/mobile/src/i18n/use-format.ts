import type { Locale } from '@kickstand/domain';
import { deviceSettings } from '../platform/device';
import { createFormat, type Format } from './format';
import { sameLanguage, useLanguage } from './language';

const formats: Partial<Record<Locale, Format>> = {};

/** Formats in the app's language, with the device's regional habits where it speaks that language. */
export function useFormat(): Format {
  const language = useLanguage();
  if (!formats[language]) {
    const { languages, timeZone } = deviceSettings();
    const regional = languages.find((tag) => sameLanguage(tag, language));
    formats[language] = createFormat(regional ?? language, timeZone);
  }
  return formats[language];
}
