import { type App, createApp } from '../http/app';
import { runDueJobs } from '../jobs/workers';
import type { Services } from '../services';
import { bears } from './bearer';
import { createWebApp } from './web';

const SCHEDULER_PATH = /^\/api\/jobs(\?|$)/;

async function answerScheduler(services: Services, request: Request): Promise<Response> {
  const headers = { 'Cache-Control': 'no-store' };
  if (!bears(request, services.settings.cronSecret))
    return new Response(null, { status: 401, headers });
  const outcome = await runDueJobs(services);
  return Response.json(outcome, { status: outcome.failed.length > 0 ? 503 : 200, headers });
}

/** Everything that is served: the API, the scheduler's route and the web app. */
export function createSite(services: Services, webFolder: string): App {
  const api = createApp(services);
  const web = createWebApp(webFolder, services.settings);
  return {
    fetch(request, caller) {
      // Slicing, because parsing the URL would cost more than routing it does.
      const target = request.url.slice(request.url.indexOf('/', 'https://'.length));
      if (SCHEDULER_PATH.test(target)) return answerScheduler(services, request);
      return target.startsWith('/api/') ? api.fetch(request, caller) : web.fetch(request);
    },
  };
}
