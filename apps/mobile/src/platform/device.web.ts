import type { DeviceSettings } from './device';

const { timeZone } = Intl.DateTimeFormat().resolvedOptions();

export function deviceSettings(): DeviceSettings {
  // A POSIX locale reaches `navigator` as `en-US@posix`, which Intl refuses.
  const languages = navigator.languages.map((tag) => tag.replace(/@.*/, ''));
  return { languages, timeZone, currency: undefined };
}
