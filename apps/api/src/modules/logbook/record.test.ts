import { expect } from 'vitest';
import { motorcycles } from '../../db/schema/motorcycles';
import { test } from '../../testing/api';
import { garage } from '../../testing/logbook';

test('a buyer sees who recorded each row and the plate of the day, no lowered mileage and nothing private', async ({
  make,
  nobody,
  db,
}) => {
  const { rider, bike, params, add } = await garage(make);
  await add({ mileageKm: 8000, notes: 'Key under the mat', costMinor: 4200, currency: 'EUR' });
  await make.completedBooking(
    await make.workshop(),
    { rider, bike, problem: 'Rattles' },
    { workDone: 'Oil and filter, agreed with Rita for €89', totalMinor: 8900 },
  );
  await db.update(motorcycles).set({ plate: 'NEW9Z99', model: 'Street 900', mileageKm: 5000 });
  const { token } = (await rider.api.createRecordLink({ params })).body;

  expect((await nobody.getSharedRecord({ params: { token } })).body).toEqual({
    motorcycle: {
      model: 'Street 900',
      plate: 'NEW9Z99',
      colour: 'Red',
      year: 2022,
      mileageKm: 8500,
      distanceUnit: 'km',
    },
    items: [
      {
        source: 'workshop',
        date: '2027-03-08',
        mileageKm: 8500,
        description: 'Oil change',
        unitName: 'Alfama Workshop',
        plate: 'ABC1D23',
        model: 'Street 300',
      },
      {
        source: 'rider',
        date: '2027-01-11',
        mileageKm: 8000,
        description: 'Chain adjusted',
        unitName: null,
        plate: null,
        model: null,
      },
    ],
  });
});

test('the rider previews the very words that a buyer gets, with what is private masked', async ({
  make,
  nobody,
}) => {
  const { rider, params, add } = await garage(make, {
    model: 'Rita’s Street 300',
    colour: 'Red, Rita 912345678',
  });
  await add({ description: 'Chain kit €139, call Moreira on 912 345 678' });
  const { link: _, ...preview } = (await rider.api.getServiceRecord({ params })).body;
  const { token } = (await rider.api.createRecordLink({ params })).body;

  expect((await nobody.getSharedRecord({ params: { token } })).body).toEqual(preview);
  expect(preview).toMatchObject({
    motorcycle: { model: '•••’s Street 300', colour: 'Red, •••' },
    items: [{ description: 'Chain kit •••, call ••• on •••' }],
  });
});

test('a link stays the same until it is revoked, and then never opens again', async ({
  make,
  nobody,
}) => {
  const { rider, params } = await garage(make);
  const link = async () => (await rider.api.createRecordLink({ params })).body.token;
  const opens = async (token) => (await nobody.getSharedRecord({ params: { token } })).status;
  const first = await link();

  expect(Buffer.from(first, 'base64url').length).toBeGreaterThanOrEqual(16);
  expect(await link()).toBe(first);
  await rider.api.revokeRecordLink({ params });
  expect((await rider.api.getServiceRecord({ params })).body.link).toBeNull();
  expect([await opens(await link()), await opens(first), await opens(params.id)]).toEqual([
    200, 404, 404,
  ]);
});
