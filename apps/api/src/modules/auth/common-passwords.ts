// Loaded on demand through this file: bundled, the library itself would have no named exports.
import { dictionary } from '@zxcvbn-ts/language-common';

export const COMMON_PASSWORDS: readonly string[] = dictionary['passwords-common'];
