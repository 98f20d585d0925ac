import type { IncomingMessage, RequestListener } from 'node:http';
import { getRequestListener } from '@hono/node-server';
import { startWorkers } from '../jobs/workers';
import { webFolder } from '../paths';
import { openServices, type ServiceOverrides, type Services } from '../services';
import type { Settings } from '../settings';
import { clientAddressReader } from './client-address';
import { listen } from './listener';
import { createSite } from './site';

export interface RunningServer {
  /** Where it listens, which behind a proxy is not where people reach it. */
  url: string;
  services: Services;
  /** Finishes the requests and deliveries under way, and ends the live streams. */
  close(): Promise<void>;
}

function nodeListener(services: Services): RequestListener {
  const site = createSite(services, webFolder);
  const addressOf = clientAddressReader(services.settings.trustProxy);
  return getRequestListener((request, { incoming }) =>
    site.fetch(request, { clientAddress: addressOf(incoming as IncomingMessage) }),
  );
}

/** Migrates, then serves the API and the web app on one port and runs the background jobs. */
export async function startServer(
  settings: Settings,
  overrides: ServiceOverrides = {},
): Promise<RunningServer> {
  const ownSettings = { ...settings };
  const services = await openServices(ownSettings, overrides);
  const listener = await listen(settings.host, settings.port, nodeListener(services)).catch(
    async (error: unknown) => {
      await services.close();
      throw error;
    },
  );
  // With PORT=0 the system chose one, and a local trial's links must name it.
  ownSettings.port = listener.port;
  const stopWorkers = startWorkers(services);
  return {
    url: listener.url,
    services,
    async close() {
      await Promise.all([listener.drain(), services.live.close(), stopWorkers()]);
      await services.close();
    },
  };
}
