import { getCalendars, getLocales } from 'expo-localization';

export interface DeviceSettings {
  /** Language tags, the most wanted first. */
  languages: readonly string[];
  timeZone: string;
  /** Browsers do not tell. */
  currency: string | undefined;
}

export function deviceSettings(): DeviceSettings {
  const locales = getLocales();
  return {
    languages: locales.map(({ languageTag }) => languageTag),
    timeZone: getCalendars()[0]?.timeZone ?? 'UTC',
    currency: locales[0]?.currencyCode ?? undefined,
  };
}
