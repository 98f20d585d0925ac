import { screen, userEvent, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { bookingWith, NOW, pageOf, unit } from '../../testing/bookings';
import { problem } from '../../testing/fake-api';
import { renderApp } from '../../testing/render';

const bike = {
  id: 'bike-id',
  model: 'Street 300',
  plate: 'ABC1D23',
  mileageKm: 8400,
  distanceUnit: 'km',
  activeBooking: null,
};
const slot = { startsAt: '2027-03-09T14:00:00.000Z', localTime: '14:00' };
const api = {
  getMotorcycle: bike,
  listUnits: pageOf(unit),
  listServiceTypes: pageOf({
    id: 'service-id',
    name: 'Oil change',
    durationMinutes: 60,
    active: true,
  }),
  getAvailability: pageOf({ date: '2027-03-09', freeSlots: 1, closed: false }),
  listSlots: pageOf(slot),
  createBooking: bookingWith(),
  getBooking: bookingWith(),
};
const press = async (role, name) => userEvent.press(await screen.findByRole(role, { name }));

async function reachReview() {
  await press('button', /Alfama Workshop/);
  await press('button', 'Continue');
  await press('button', /Oil change/);
  await press('radio', /2:00/);
}

test('five steps lead to a protocol, and only then is permission to notify asked for', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
  const { callsTo } = await renderApp('/book/bike-id/unit', { as: 'owner', now: NOW, api });

  await reachReview();
  await userEvent.type(await screen.findByLabelText('Describe the problem'), 'Squeak');
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  await press('button', 'Confirm');

  expect(await screen.findByText('MNT-270308-0001')).toBeTruthy();
  expect(callsTo('createBooking')).toMatchObject([
    {
      body: {
        unitId: unit.id,
        serviceTypeId: 'service-id',
        mileageKm: 8400,
        startsAt: slot.startsAt,
        problem: 'Squeak',
      },
    },
  ]);
  await waitFor(() => expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1));
});

test.each([
  ['unit_inactive', { listUnits: pageOf() }, 'No service units available yet.'],
  [
    'mileage_below_last',
    { getMotorcycle: { ...bike, mileageKm: 9000 } },
    'The last recorded reading is 9,000 km.',
  ],
  [
    'service_unavailable',
    { listUnits: pageOf({ ...unit, serviceTypeIds: ['another'] }) },
    'This unit offers no services yet.',
  ],
])(
  'a confirm refused as %s returns to that step, brought up to date',
  async (code, since, text) => {
    const { replies } = await renderApp('/book/bike-id/unit', {
      as: 'owner',
      now: NOW,
      api: { ...api, createBooking: () => Promise.reject(problem(409, code)) },
    });
    await reachReview();

    Object.assign(replies, since);
    await press('button', 'Confirm');

    expect(await screen.findByText(text)).toBeTruthy();
    expect(screen.queryByText('Step 5 of 5')).toBeNull();
  },
);
