import { Platform } from 'react-native';
import type { InputOptions } from './Input';

/** Enter submits from any field in a browser; on a phone, only from one whose key says "go". */
export function submitOnEnter(
  form: { submit?: () => void },
  { enterKeyHint }: InputOptions,
): (() => void) | undefined {
  return Platform.OS === 'web' || enterKeyHint === 'go' ? () => form.submit?.() : undefined;
}
