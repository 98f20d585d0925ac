import { expect, type TestAPI, test as vitest } from 'vitest';
import { createSmtpMail } from '../gateways/mail/smtp';
import { createExpoPush } from '../gateways/push/expo';
import { runDueJobs } from '../jobs/workers';
import { openTestApi, type TestApi } from './api';
import { type ExpoService, startExpoService } from './expo-service';
import type { Booked, Person, Workshop } from './fixtures';
import { type SmtpService, startSmtpService } from './smtp-service';

/** A rider with a booking, at an API whose real gateways talk to services on loopback. */
export interface DeliveryScene extends Booked {
  api: TestApi;
  workshop: Workshop;
  expo: ExpoService;
  smtp: SmtpService;
  /** Returns the token. */
  addPhone(name: string, owner?: Person): Promise<string>;
  /** Changes the status and waits for the first attempt at telling the rider. */
  move(toStatus: 'in_progress' | 'completed' | 'cancelled' | 'no_show'): Promise<void>;
  /** Moves the clock on and runs what is then due. */
  wait(ms: number): Promise<void>;
}

async function openScene(expo: ExpoService, smtp: SmtpService): Promise<DeliveryScene> {
  const api = await openTestApi({
    env: { PUBLIC_URL: 'https://book.example.com', SMTP_URL: smtp.url },
    overrides: {
      push: createExpoPush({ origin: expo.origin, retryMinTimeout: 1 }),
      mail: createSmtpMail(smtp.url, 'workshop@example.com'),
    },
  });
  const { services, make, clock } = api;
  const workshop = await make.workshop({ phone: '213 456 789' });
  // Far enough ahead that no reminder falls due unless a test waits for it.
  const booked = await make.booking(workshop, { startsAt: make.slot(workshop.unit, '10:00', 7) });
  await services.settled();
  return {
    ...booked,
    api,
    workshop,
    expo,
    smtp,
    async addPhone(name, owner = booked.rider) {
      const pushToken = `ExponentPushToken[${name}]`;
      await owner.api.registerDevice({ body: { platform: 'android', pushToken } });
      return pushToken;
    },
    async move(toStatus) {
      const reason = toStatus === 'cancelled' ? 'The lift is broken' : undefined;
      await make.changeStatus(workshop.staff, booked.booking, { toStatus, reason });
      await services.settled();
    },
    async wait(ms) {
      clock.advance(ms);
      expect(await runDueJobs(services)).toEqual({ failed: [] });
      await services.settled();
    },
  };
}

export const test: TestAPI<{ scene: DeliveryScene }> = vitest.extend<{ scene: DeliveryScene }>({
  // biome-ignore lint/correctness/noEmptyPattern: Vitest reads a fixture's needs from this pattern
  scene: async ({}, use) => {
    const [expo, smtp] = await Promise.all([startExpoService(), startSmtpService()]);
    const scene = await openScene(expo, smtp);
    await use(scene);
    await Promise.all([expo.close(), smtp.close()]);
    await scene.api.close();
  },
});
