import {
  codeField,
  emailField,
  invalid,
  nameField,
  newPasswordField,
  passwordField,
} from '@kickstand/domain';
import * as v from 'valibot';
import { defineRoutes } from '../route';
import { userSchema } from '../user';

/** With this header set to `cookie`, the refresh token travels only in an HttpOnly cookie. */
export const TOKEN_TRANSPORT_HEADER = 'x-refresh-token-in';

export const tokensSchema = v.object({
  accessToken: v.string(),
  refreshToken: v.optional(v.string()),
  user: userSchema,
});
export type Tokens = v.InferOutput<typeof tokensSchema>;

const refreshTokenBody = v.object({
  refreshToken: v.optional(v.pipe(v.string(), v.maxLength(200))),
});

export const addressSchema = v.object({ email: emailField });
export const signInSchema = v.object({ email: emailField, password: passwordField });
export const signUpSchema = v.object({
  name: nameField,
  email: emailField,
  password: newPasswordField,
});
export const verifySchema = v.object({ ...signInSchema.entries, code: codeField });
export const resetSchema = v.object({
  email: emailField,
  code: codeField,
  password: newPasswordField,
});
export const setupSchema = v.object({
  token: v.pipe(v.string(), v.trim(), v.nonEmpty(invalid('setup_token_wrong'))),
  ...signUpSchema.entries,
});

export const authRoutes = defineRoutes({
  getSite: {
    method: 'GET',
    path: '/site',
    summary: 'What the app shows before anyone signs in',
    access: 'public',
    reply: v.object({ privacyUrl: v.nullable(v.string()), needsSetup: v.boolean() }),
  },
  setup: {
    method: 'POST',
    path: '/setup',
    summary: 'Create the first administrator, with the token that the server printed',
    access: 'public',
    body: setupSchema,
    status: 201,
    reply: tokensSchema,
  },
  signUp: {
    method: 'POST',
    path: '/auth/signup',
    summary: 'Begin an account, and mail the code that verifies its address',
    access: 'public',
    body: signUpSchema,
    status: 202,
  },
  resendCode: {
    method: 'POST',
    path: '/auth/resend',
    summary: 'Mail a new sign-up code',
    access: 'public',
    body: addressSchema,
    status: 202,
  },
  verifyEmail: {
    method: 'POST',
    path: '/auth/verify',
    summary: 'Finish signing up, with the mailed code and the password',
    access: 'public',
    body: verifySchema,
    reply: tokensSchema,
  },
  signIn: {
    method: 'POST',
    path: '/auth/signin',
    summary: 'Sign in',
    access: 'public',
    body: signInSchema,
    reply: tokensSchema,
  },
  forgotPassword: {
    method: 'POST',
    path: '/auth/forgot',
    summary: 'Mail a code for setting a new password',
    access: 'public',
    body: addressSchema,
    status: 202,
  },
  resetPassword: {
    method: 'POST',
    path: '/auth/reset',
    summary: 'Set a new password with the mailed code, signing out every device',
    access: 'public',
    body: resetSchema,
    reply: tokensSchema,
  },
  refresh: {
    method: 'POST',
    path: '/auth/refresh',
    summary: 'Swap a refresh token for new tokens',
    access: 'public',
    body: refreshTokenBody,
    reply: tokensSchema,
  },
  signOut: {
    method: 'POST',
    path: '/auth/signout',
    summary: 'End a sign-in, named by its refresh token or access token, and remove its device',
    access: 'public',
    body: refreshTokenBody,
  },
});
