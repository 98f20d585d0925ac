import { useTranslation } from 'react-i18next';
import type { Translate } from './area';

/** Reaches every area's strings without loading any: a title is only asked of areas in use. */
export function useShellStrings(): Translate {
  return useTranslation().t as unknown as Translate;
}
