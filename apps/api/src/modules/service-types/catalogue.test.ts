import { expect } from 'vitest';
import { test } from '../../testing/api';

test('a service type takes optional intervals, and only administrators see it once inactive', async ({
  make,
}) => {
  const { api } = await make.admin();
  const rider = await make.rider();
  const oil = await api.createServiceType({ body: { name: ' Oil ', durationMinutes: 45 } });
  expect([oil.status, oil.body]).toMatchObject([
    201,
    { name: 'Oil', active: true, intervalKm: null },
  ]);

  const params = oil.body;
  await api.updateServiceType({ params, body: { intervalKm: 6000, intervalMonths: 12 } });
  await api.updateServiceType({ params, body: { intervalMonths: null } });
  expect((await rider.api.listServiceTypes()).body.items).toEqual([
    { ...oil.body, intervalKm: 6000 },
  ]);

  await api.updateServiceType({ params, body: { active: false } });
  expect((await rider.api.listServiceTypes()).body.items).toEqual([]);
  expect((await api.listServiceTypes()).body.items).toMatchObject([{ active: false }]);
});

test('changing a service type does not rewrite its bookings', async ({ make }) => {
  const workshop = await make.workshop();
  const { rider, booking } = await make.booking(workshop);
  const body = { name: 'Oil and filter', durationMinutes: 90 };
  await (await make.admin()).api.updateServiceType({ params: workshop.service, body });

  expect((await rider.api.getBooking({ params: booking })).body).toMatchObject({
    serviceName: 'Oil change',
    durationMinutes: 60,
  });
});
