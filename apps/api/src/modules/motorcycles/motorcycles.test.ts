import { expect } from 'vitest';
import { test } from '../../testing/api';

const body = { model: 'Street 300', plate: 'abc1d23', colour: 'Red', year: 2022, mileageKm: 8400 };

test('a plate is unique per owner, and nobody else reaches the motorcycle', async ({ make }) => {
  const [rider, other] = [await make.rider(), await make.rider()];
  const params = (await rider.api.createMotorcycle({ body })).body;
  expect((await rider.api.createMotorcycle({ body })).body.code).toBe('plate_taken');
  expect((await other.api.createMotorcycle({ body })).status).toBe(201);
  for (const route of ['getMotorcycle', 'updateMotorcycle', 'deleteMotorcycle']) {
    expect((await other.api[route]({ params })).status).toBe(404);
  }
  const edited = await rider.api.updateMotorcycle({ params, body: { mileageKm: 840 } });
  expect(edited.body).toMatchObject({ plate: 'ABC1D23', mileageKm: 840 });
});

test('deleting waits for the active booking, keeps the history and frees the plate', async ({
  make,
}) => {
  const { rider, bike, booking } = await make.booking(await make.workshop());
  expect((await rider.api.deleteMotorcycle({ params: bike })).body.code).toBe('motorcycle_in_use');
  await make.changeStatus(rider, booking, { toStatus: 'cancelled' });
  expect((await rider.api.deleteMotorcycle({ params: bike })).status).toBe(204);
  expect((await rider.api.listBookings()).body.items).toMatchObject([{ plate: 'ABC1D23' }]);
  expect((await rider.api.createMotorcycle({ body })).status).toBe(201);
});
