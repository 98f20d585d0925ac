import { randomUUID } from 'node:crypto';
import { paramNamesOf, routes } from '@kickstand/contract';
import { expect } from 'vitest';
import { test } from '../testing/api';

const PUBLIC = [
  'getHealth',
  'getOpenApi',
  'getSite',
  'setup',
  'signUp',
  'resendCode',
  'verifyEmail',
  'signIn',
  'forgotPassword',
  'resetPassword',
  'refresh',
  'signOut',
  'getSharedRecord',
];
/** Anyone signed in may see a unit and its free times. */
const OPEN_TO_STRANGERS = ['getUnit', 'listSlots', 'getAvailability'];

// Valid for every route, each taking the fields that it knows, so that only access can refuse.
const query = { date: '2027-03-09' };
const body = {
  ...query,
  from: '2027-03-20T08:00',
  to: '2027-03-20T12:00',
  reason: 'Training',
  toStatus: 'cancelled',
  mileageKm: 9000,
  startsAt: '2027-03-10T10:00:00Z',
  stars: 1,
  description: 'Chain kit',
  intervalKm: 5000,
  intervalMonths: 12,
};

test('every route refuses nobody, the wrong role, another owner and another unit’s staff', async ({
  make,
  nobody,
  clock,
}) => {
  const workshop = await make.workshop();
  const { rider, bike, booking } = await make.booking(workshop);
  clock.set('2027-03-09T06:00:00Z');
  const made = async (answer) => {
    const { body: created } = await answer;
    expect(created.id).toBeDefined();
    return created.id;
  };
  const device = { platform: 'ios', pushToken: 'ExponentPushToken[rider]' };
  const idUnder = {
    me: rider.sessionId,
    motorcycles: bike.id,
    bookings: booking.id,
    units: workshop.unit.id,
    devices: await made(rider.api.registerDevice({ body: device })),
  };
  const children = {
    serviceTypeId: workshop.service.id,
    entryId: await made(
      rider.api.createLogbookEntry({ params: bike, body: { ...body, date: '2027-03-01' } }),
    ),
    closureId: await made(workshop.staff.api.createClosure({ params: workshop.unit, body })),
  };
  const strangers = [await make.rider(), (await make.workshop()).staff, await make.admin()];

  for (const [name, route] of Object.entries(routes)) {
    expect(route.access === 'public', name).toBe(PUBLIC.includes(name));
    if (route.access === 'public') continue;
    const area = route.path.split('/')[1];
    const params = { id: idUnder[area] ?? randomUUID(), ...children };
    const request = { params, query, body: route.upload ? 'Date,Description\n' : body };
    expect((await nobody[name](request)).status, name).toBe(401);

    for (const { api, role } of strangers) {
      const isAllowed = route.access.includes(role);
      const isOversight = role === 'admin' && !['me', 'devices'].includes(area);
      const namesNoRecord = paramNamesOf(route).length === 0;
      if (isAllowed && (namesNoRecord || isOversight || OPEN_TO_STRANGERS.includes(name))) continue;
      if (isAllowed) expect(idUnder, `${name} needs a record to try`).toHaveProperty(area);
      expect((await api[name](request)).status, `${name} as ${role}`).toBe(isAllowed ? 404 : 403);
    }
  }
});
