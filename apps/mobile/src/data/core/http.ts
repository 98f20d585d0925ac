import { TOKEN_TRANSPORT_HEADER } from '@kickstand/contract';
import axios, { type AxiosInstance, isAxiosError, isCancel } from 'axios';
import { i18n } from '../../i18n/i18n';
import { apiOrigin } from '../../platform/origin';
import { tokenStore } from '../../platform/token-store';
import { noteServerTime } from './clock';
import { ApiError, failureOfReply } from './failure';

const TIMEOUT = 10_000;

/** The wire to the API, with no sign-in: it follows the API's clock and throws `ApiError`s. */
export const http: AxiosInstance = axios.create({
  baseURL: apiOrigin,
  timeout: TIMEOUT,
  headers: tokenStore.usesCookie ? { [TOKEN_TRANSPORT_HEADER]: 'cookie' } : {},
});

http.interceptors.request.use((request) => {
  request.headers.set('accept-language', i18n.language);
  return request;
});

http.interceptors.response.use(
  (reply) => {
    noteServerTime(reply.headers.date);
    return reply;
  },
  (error: unknown) => {
    if (isCancel(error)) throw error;
    throw new ApiError(failureOfReply(isAxiosError(error) ? error.response : undefined));
  },
);
