import type { BodyOf, ReplyOf, Tokens } from '@kickstand/contract';
import { type UseQueryResult, useQuery } from '@tanstack/react-query';
import { useRef } from 'react';
import { api } from './core/api';
import { isWorthRetrying, refusalOf } from './core/failure';
import { beginSession } from './core/sign-in';

export function useSite(): UseQueryResult<ReplyOf<'getSite'>> {
  return useQuery({ queryKey: ['site'], queryFn: ({ signal }) => api.getSite({ signal }) });
}

export async function signIn(body: BodyOf<'signIn'>): Promise<void> {
  await beginSession(await api.signIn({ body }));
}

export function signUp(body: BodyOf<'signUp'>): Promise<void> {
  return api.signUp({ body });
}

export function requestCode(purpose: 'verify' | 'reset', email: string): Promise<void> {
  return (purpose === 'verify' ? api.resendCode : api.forgotPassword)({ body: { email } });
}

/**
 * Signs in through a route whose code or link works once. A call whose reply was lost may have used
 * it up, and then the password that it set finishes the job.
 */
function useOneTimeSignIn<Body extends BodyOf<'signIn'>>(
  send: (request: { body: Body }) => Promise<Tokens>,
): (body: Body) => Promise<void> {
  const replyWasLost = useRef(false);
  return async (body) => {
    const tokens = await send({ body }).catch((error: unknown) => {
      replyWasLost.current ||= isWorthRetrying(error);
      const code = refusalOf(error)?.code;
      const isUsedUp = code === 'code_expired' || code === 'already_set_up';
      if (!isUsedUp || !replyWasLost.current) throw error;
      const { email, password } = body;
      return api.signIn({ body: { email, password } }).catch(() => Promise.reject(error));
    });
    await beginSession(tokens);
  };
}

export function useVerifyEmail(): (body: BodyOf<'verifyEmail'>) => Promise<void> {
  return useOneTimeSignIn(api.verifyEmail);
}

export function useResetPassword(): (body: BodyOf<'resetPassword'>) => Promise<void> {
  return useOneTimeSignIn(api.resetPassword);
}

export function useSetup(): (body: BodyOf<'setup'>) => Promise<void> {
  return useOneTimeSignIn(api.setup);
}
