import { screen, userEvent, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { bookingWith, NOW, pageOf, unit } from '../../testing/bookings';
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

test('five steps lead to a protocol, and only then is permission to notify asked for', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
  const { callsTo } = await renderApp('/book/bike-id/unit', { as: 'owner', now: NOW, api });

  await press('button', /Alfama Workshop/);
  await press('button', 'Continue');
  await press('button', /Oil change/);
  await press('radio', /2:00/);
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
