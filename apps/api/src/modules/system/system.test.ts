import { expect } from 'vitest';
import { test } from '../../testing/api';

test('the system page counts the mail that went out', async ({ make, api }) => {
  const admin = await make.admin();
  expect((await admin.api.getSystemHealth()).body.mail.state).toBe('idle');

  await make.booking(await make.workshop());
  await api.services.settled();
  expect((await admin.api.getSystemHealth()).body).toMatchObject({
    mail: { state: 'ok', sentLastDay: 1, problems: [] },
    push: { state: 'idle', gateway: 'local' },
  });
});
