import { type Client, createClient } from '@kickstand/contract';
import type { AxiosInstance, AxiosRequestConfig, AxiosResponse } from 'axios';
import { ApiError, refusalOf } from './failure';
import { http } from './http';
import { currentUser } from './session';
import { getAccessToken, revokeLeftSession, setUser } from './sign-in';

async function sendAsUser(request: AxiosRequestConfig): Promise<AxiosResponse> {
  const author = currentUser()?.id;
  const send = (token: string): Promise<AxiosResponse> => {
    // A refresh can reveal that another tab has signed in as someone else.
    if (currentUser()?.id !== author) throw new ApiError({ kind: 'signedOut' });
    const headers = { ...request.headers, authorization: `Bearer ${token}` };
    return http.request({ ...request, headers });
  };
  const token = await getAccessToken();
  try {
    return await send(token);
  } catch (error) {
    if (refusalOf(error)?.code !== 'unauthenticated') throw error;
    return send(await getAccessToken(token));
  }
}

async function send(request: AxiosRequestConfig): Promise<AxiosResponse> {
  if (!currentUser()) {
    // First, or a new sign-in would replace the token that the old one must be revoked with.
    await revokeLeftSession();
    return http.request(request);
  }
  try {
    return await sendAsUser(request);
  } catch (error) {
    // This is how a change of role, or of a member of staff's unit, shows itself.
    const code = refusalOf(error)?.code;
    if (code === 'forbidden' || code === 'not_found') refreshUser();
    throw error;
  }
}

/** One typed function per route of the contract. Each throws an `ApiError` when it fails. */
export const api: Client = createClient({ request: send } as AxiosInstance);

let reading = false;

/** Asks who the user is now. If their role or unit has changed, the app starts afresh in it. */
export async function refreshUser(): Promise<void> {
  if (reading || !currentUser()) return;
  reading = true;
  try {
    await setUser(await api.getMe());
  } catch {
    // The saved user stands until the next contact.
  } finally {
    reading = false;
  }
}
