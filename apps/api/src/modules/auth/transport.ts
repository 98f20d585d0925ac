import { TOKEN_TRANSPORT_HEADER } from '@kickstand/contract';
import { parse, serialize } from 'hono/utils/cookie';
import type { PublicContext } from '../../http/context';

// How a refresh token travels: in the body for phones, in a cookie for the web app. The cookie is
// read and set only with our own header, which a page of another origin cannot send.

function usesCookie({ request }: PublicContext): boolean {
  return request.headers.get(TOKEN_TRANSPORT_HEADER) === 'cookie';
}

/** Browsers drop a Secure cookie over plain http, which is how a local trial is served. */
function cookieFor({ settings, request }: PublicContext): { name: string; secure: boolean } {
  const site = settings.publicUrl ?? request.headers.get('origin') ?? request.url;
  const secure = site.startsWith('https:');
  return { name: secure ? '__Host-kickstand' : 'kickstand', secure };
}

function setCookie(ctx: PublicContext, value: string, maxAge: number): void {
  const { name, secure } = cookieFor(ctx);
  const options = { httpOnly: true, sameSite: 'Strict', path: '/', secure, maxAge } as const;
  ctx.replyHeaders['set-cookie'] = serialize(name, value, options);
}

export function receivedToken(
  ctx: PublicContext,
  body: { refreshToken?: string },
): string | undefined {
  if (body.refreshToken || !usesCookie(ctx)) return body.refreshToken;
  return parse(ctx.request.headers.get('cookie') ?? '')[cookieFor(ctx).name];
}

/** Returns what belongs in the reply's body, which for the web app is nothing. */
export function handOverToken(ctx: PublicContext, token: string, until: Date): string | undefined {
  if (!usesCookie(ctx)) return token;
  setCookie(ctx, token, Math.floor((+until - +ctx.now) / 1000));
  return undefined;
}

export function withdrawToken(ctx: PublicContext): void {
  if (usesCookie(ctx)) setCookie(ctx, '', 0);
}
