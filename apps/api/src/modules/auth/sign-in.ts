import type { Handler } from '../../http/context';
import { Problem } from '../../http/problem';
import { matchesHash } from './hashing';
import { forgivePasswordTries, limitPasswordTries } from './limits';
import { lockUser, signUpWith, userWith } from './lookup';
import { signInAs } from './sessions';

export function wrongCredentials(): Problem {
  return new Problem(401, 'wrong_credentials');
}

/** Every refusal costs the same two queries and two hashes, whatever the address has. */
export const signIn: Handler<'signIn'> = async (ctx, { body: { email, password } }) => {
  await limitPasswordTries(ctx, email);
  const user = await userWith(ctx, email);
  if (!(await matchesHash(password, user?.passwordHash)) || !user) {
    const signUp = await signUpWith(ctx, email);
    const isUnverified = await matchesHash(password, signUp?.passwordHash);
    throw isUnverified ? new Problem(403, 'email_unverified') : wrongCredentials();
  }
  return signInAs(ctx, async (tx) => {
    const locked = await lockUser(tx, user.id);
    // A reset that came while the password was being checked must not be outlived.
    if (locked?.passwordHash !== user.passwordHash) throw wrongCredentials();
    await forgivePasswordTries(tx, email);
    return locked;
  });
};
