// Keeps the app's own files, so that it opens at once and without a connection. It never sees to
// the API: what a person may read offline is the query cache's business.

/** Written above this script by the build. */
declare const RELEASE: { id: string; everyone: string[]; workshop: string[] };

const worker = self as unknown as ServiceWorkerGlobalScope;
const SHELL = '/index.html';
// A tab that is still open goes on loading the lazy screens of the release that it started with.
const RELEASES_KEPT = 2;

async function keep(paths: string[]): Promise<void> {
  const cache = await caches.open(RELEASE.id);
  const held = new Set((await cache.keys()).map(({ url }) => new URL(url).pathname));
  await cache.addAll(paths.filter((path) => !held.has(path)));
}

/** An entry with no content, which records that someone from the workshop uses this browser. */
const WORKSHOP_MARK = '/workshop-mark';

async function keepWorkshop(): Promise<void> {
  await keep(RELEASE.workshop);
  await (await caches.open(RELEASE.id)).put(WORKSHOP_MARK, new Response());
}

async function install(): Promise<void> {
  await keep([SHELL, ...RELEASE.everyone]);
  if (await caches.match(WORKSHOP_MARK)) await keepWorkshop();
  await worker.skipWaiting();
}

async function activate(): Promise<void> {
  const earlier = (await caches.keys()).filter((name) => name !== RELEASE.id).reverse();
  await Promise.all(earlier.slice(RELEASES_KEPT - 1).map((name) => caches.delete(name)));
  await worker.clients.claim();
}

async function answer(request: Request, path: string): Promise<Response> {
  const isScreen = request.mode === 'navigate' && !/\.[a-z]+$/.test(path);
  // A name under /assets/ holds its content's hash, so any release's copy will do.
  const cacheName = path.startsWith('/assets/') ? undefined : RELEASE.id;
  const kept = await caches.match(isScreen ? SHELL : path, { cacheName, ignoreVary: true });
  return kept ?? fetch(request);
}

worker.addEventListener('install', (event) => event.waitUntil(install()));
worker.addEventListener('activate', (event) => event.waitUntil(activate()));

worker.addEventListener('message', (event) => {
  if (event.data === 'workshop') event.waitUntil(keepWorkshop());
});

worker.addEventListener('fetch', (event) => {
  const { origin, pathname } = new URL(event.request.url);
  const isOurs = origin === worker.location.origin && event.request.method === 'GET';
  if (isOurs && !pathname.startsWith('/api/')) event.respondWith(answer(event.request, pathname));
});
