import type { authRoutes } from '@kickstand/contract';
import type { Handlers } from '../../http/context';
import { hasAdministrator } from './administrators';
import { forgotPassword, resetPassword } from './password';
import { refresh, signOut } from './refresh';
import { setup } from './setup';
import { signIn } from './sign-in';
import { resendCode, signUp, verifyEmail } from './sign-up';

export const authHandlers: Handlers<typeof authRoutes> = {
  getSite: async ({ db, settings }) => ({
    privacyUrl: settings.privacyUrl ?? null,
    needsSetup: !(await hasAdministrator(db)),
  }),
  setup,
  signUp,
  resendCode,
  verifyEmail,
  signIn,
  forgotPassword,
  resetPassword,
  refresh,
  signOut,
};
