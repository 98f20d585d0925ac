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

export const authRoutes = defineRoutes({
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
