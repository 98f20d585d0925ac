import { fieldProblem } from '../../http/problem';
import { hashSecret } from './hashing';

// zxcvbn's list leaves out repeats and runs of keys, which that library finds by pattern.
const SHORT_REPEAT = /^(.{1,4})\1+$/u;
const RUNS = ['01234567890', '09876543210', 'abcdefghijklmnopqrstuvwxyz', 'qwertyuiop'];

async function isCommon(password: string): Promise<boolean> {
  const { COMMON_PASSWORDS } = await import('./common-passwords');
  const plain = password.toLowerCase();
  return (
    SHORT_REPEAT.test(plain) ||
    RUNS.some((run) => run.includes(plain)) ||
    COMMON_PASSWORDS.includes(plain)
  );
}

/** Hashes a password that someone has chosen, unless it is a common one. */
export async function hashNewPassword(password: string, field = 'password'): Promise<string> {
  if (await isCommon(password)) throw fieldProblem(field, { code: 'password_common' });
  return hashSecret(password);
}
