import { laneOf } from '@kickstand/domain/board';
import { expect, test } from 'vitest';
import { readSettings } from '../../apps/api/src/settings';
import { callerWith } from '../../apps/api/src/testing/accounts';
import { TEST_PASSWORD } from '../../apps/api/src/testing/fixtures';
import { DEMO_SIGN_INS } from '../../scripts/lib/demo/cast';
import { seedDemo } from '../../scripts/lib/demo/seed';
import { startTestApp } from '../support/app';
import { scratchFolder } from '../support/cleanup';
import { freshDatabase } from '../support/databases';
import { sendTo } from '../support/http';

test.each(['2027-03-13T10:30:00Z', '2027-03-28T22:45:00Z'])(
  'the demo started at %s has a job in every lane, and nobody signed in',
  async (now) => {
    const env = { DATABASE_URL: await freshDatabase(), DATA_DIR: scratchFolder() };
    await seedDemo(readSettings(env), new Date(now));
    const app = await startTestApp(env);
    app.clock.set(now);

    const { body: tokens } = await app.nobody.signIn({
      body: { email: DEMO_SIGN_INS.staff, password: TEST_PASSWORD },
    });
    const staff = callerWith({ send: sendTo(app.url) }, tokens);
    const { body } = await staff.getAgenda({ params: { id: tokens.user.unitId } });

    expect(new Set(body.items.map(laneOf))).toEqual(
      new Set(['arriving', 'inShop', 'waiting', 'done']),
    );
    expect((await staff.listSessions()).body.items).toHaveLength(1);
  },
);
