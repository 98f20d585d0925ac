import { serveStatic } from '@hono/node-server/serve-static';
import { Hono, type MiddlewareHandler } from 'hono';
import { etag } from 'hono/etag';
import { secureHeaders } from 'hono/secure-headers';
import type { Settings } from '../settings';

// Everything under here has its content's hash in its name.
const HASHED = '/assets/*';

function securityHeaders({ publicUrl }: Pick<Settings, 'publicUrl'>): MiddlewareHandler {
  return secureHeaders({
    contentSecurityPolicy: {
      defaultSrc: ["'self'"],
      // React Native for Web writes its styles into the page.
      styleSrc: ["'self'", "'unsafe-inline'"],
      imgSrc: ["'self'", 'data:', 'blob:'],
      objectSrc: ["'none'"],
      baseUri: ["'none'"],
      formAction: ["'self'"],
      frameAncestors: ["'none'"],
    },
    xFrameOptions: 'DENY',
    strictTransportSecurity: publicUrl?.startsWith('https:') ? 'max-age=31536000' : false,
  });
}

function cachedAs(policy: string): MiddlewareHandler {
  return async (c, next) => {
    await next();
    c.header('Cache-Control', c.res.status < 400 ? policy : 'no-store');
    c.header('Vary', 'Accept-Encoding');
  };
}

/** Serves the built web app. Any address that is not a file is one of its screens. */
export function createWebApp(root: string, settings: Pick<Settings, 'publicUrl'>): Hono {
  const files = serveStatic({ root, precompressed: true });
  return new Hono()
    .use(securityHeaders(settings))
    .use((c, next) => {
      // Nothing here is large enough to resume, and serveStatic throws on a range past the end.
      c.req.raw.headers.delete('Range');
      return next();
    })
    .get(HASHED, cachedAs('public, max-age=31536000, immutable'), files, (c) => c.notFound())
    .get('*', cachedAs('no-cache'), etag(), files)
    .get('/:file{.+\\.[a-z]+}', (c) => c.notFound())
    .get('*', serveStatic({ root, path: 'index.html', precompressed: true }));
}
