import { onTestFinished } from 'vitest';
import { connectPostgres } from '../db/postgres';
import { createApp } from '../http/app';
import { openServices, type ServiceOverrides, type Services } from '../services';
import type { TestApi } from './api';
import { createCaller, type Send, type TestCaller } from './caller';
import type { Person } from './fixtures';

export interface Instance {
  services: Services;
  as(person: Person): TestCaller;
}

/** Another API instance on the same database, clock and gateways, for the length of a test. */
export async function openSecondInstance(
  api: TestApi,
  overrides: ServiceOverrides = {},
): Promise<Instance> {
  const { settings, clock, mail, push } = api.services;
  const own = api.databaseUrl ? await connectPostgres(api.databaseUrl) : undefined;
  const database = own ?? api.services.database;
  const services = await openServices(settings, { database, clock, mail, push, ...overrides });
  onTestFinished(async () => {
    await services.close();
    await own?.close();
  });
  const app = createApp(services);
  const send: Send = (path, init) =>
    app.fetch(new Request(`http://localhost${path}`, init), { clientAddress: '127.0.0.1' });
  return { services, as: (person) => createCaller(send, person.accessToken) };
}
