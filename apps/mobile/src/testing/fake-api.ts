import {
  API_PREFIX,
  type ProblemBody,
  type ReplyOf,
  type Route,
  type RouteName,
  routes,
  type Tokens,
  type User,
} from '@kickstand/contract';
import type { MessageCode, Role } from '@kickstand/domain';
import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';
import { http } from '../data/core/http';

export interface Call {
  route: RouteName;
  path: string;
  query: Record<string, string>;
  headers: Record<string, unknown>;
  body: unknown;
}

/** Each route's reply, or a function that gives it. A function may throw `problem` or `NO_REPLY`. */
export type Replies = {
  [Name in RouteName]?: ReplyOf<Name> | ((call: Call) => ReplyOf<Name> | Promise<ReplyOf<Name>>);
};

export interface FakeApi {
  /** May be changed while a test runs. */
  replies: Replies;
  callsTo(route: RouteName): Call[];
}

export const NO_REPLY = Symbol('the request never came back');

export function problem(status: number, code: MessageCode, more?: object): ProblemBody {
  return { status, code, title: code, ...more };
}

export function userWith(role: Role, more: Partial<User> = {}): User {
  return {
    id: `${role}-id`,
    name: 'Ana Costa',
    email: 'ana@example.com',
    role,
    unitId: role === 'staff' ? 'unit-id' : null,
    locale: 'en',
    remindersEnabled: true,
    emailEnabled: true,
    createdAt: '2027-01-01T00:00:00.000Z',
    ...more,
  };
}

export function tokensFor(user: User, issue = 1): Tokens {
  return { accessToken: `access-${issue}`, refreshToken: `refresh-${issue}`, user };
}

function callOf({ method, url = '', headers, data }: InternalAxiosRequestConfig): Call {
  const [path = '', search] = url.slice(API_PREFIX.length).split('?');
  const matches = Object.entries<Route>(routes).filter(
    ([, route]) =>
      route.method === method?.toUpperCase() &&
      new RegExp(`^${route.path.replace(/:\w+/g, '[^/]+')}$`).test(path),
  );
  const [route] = matches.find(([, exact]) => exact.path === path) ?? matches[0] ?? [];
  const isJson = String(headers.get('content-type')).includes('json');
  return {
    route: route as RouteName,
    path,
    query: Object.fromEntries(new URLSearchParams(search)),
    headers: headers.toJSON(),
    body: isJson ? JSON.parse(data) : data,
  };
}

/** Answers the app's real client from `replies`. Any other route acts as if the server were down. */
export function fakeApi(replies: Replies, now?: Date): FakeApi {
  const calls: Call[] = [];
  http.defaults.adapter = async (config): Promise<AxiosResponse> => {
    const call = callOf(config);
    calls.push(call);
    const respond = (status: number, body: unknown): AxiosResponse => {
      const isText = typeof body === 'string' || body === undefined;
      const headers = {
        'content-type': isText ? 'text/plain' : 'application/json',
        date: (now ?? new Date()).toUTCString(),
      };
      return {
        status,
        statusText: '',
        config,
        headers,
        data: isText ? body : JSON.stringify(body),
      };
    };
    try {
      if (!(call.route in replies)) throw NO_REPLY;
      const reply = replies[call.route];
      return respond(200, typeof reply === 'function' ? await reply(call) : reply);
    } catch (thrown) {
      if (thrown instanceof Error) throw thrown;
      const reply =
        thrown === NO_REPLY ? undefined : respond((thrown as ProblemBody).status, thrown);
      throw new AxiosError('Request failed', undefined, config, undefined, reply);
    }
  };
  return { replies, callsTo: (route) => calls.filter((call) => call.route === route) };
}
