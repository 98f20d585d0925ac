import type { Tokens } from '@kickstand/contract';
import type { TestApi } from './api';
import { type Answer, createCaller, type TestCaller } from './caller';
import { TEST_PASSWORD } from './fixtures';

export const NEW_PASSWORD = 'new tyres on friday';

export function signIn(
  api: TestApi,
  email: string,
  password = TEST_PASSWORD,
): Promise<Answer<Tokens>> {
  return api.nobody.signIn({ body: { email, password } });
}

/** Calls with the access token that a sign-in gave, which expires as the clock moves. */
export function callerWith(api: TestApi, { accessToken }: Tokens): TestCaller {
  return createCaller(api.send, async () => accessToken);
}

/** The code in the subject of the newest mail, once everything under way has been sent. */
export async function lastCode(api: TestApi): Promise<string> {
  await api.services.settled();
  const code = api.mails.at(-1)?.subject.match(/\d{6}/)?.[0];
  if (!code) throw new Error('The newest mail holds no code');
  return code;
}

export function anotherCode(code: string): string {
  return code === '000000' ? '000001' : '000000';
}
