import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { NO_REPLY, problem } from '../../testing/fake-api';
import { renderApp } from '../../testing/render';

const bike = {
  id: 'bike-id',
  model: 'Street 300',
  plate: 'ABC1D23',
  colour: 'Red',
  year: 2022,
  mileageKm: 8400,
  distanceUnit: 'km',
  activeBooking: null,
};
const none = { items: [], nextCursor: null };
const api = {
  listMotorcycles: { ...none, items: [bike] },
  listUnits: none,
  registerDevice: { id: 'device-id' },
};

test('the garage leads to booking, which says when there is no unit', async () => {
  await renderApp('/motorcycles', { as: 'owner', api });
  await userEvent.press(await screen.findByRole('button', { name: 'Book maintenance' }));
  expect(await screen.findByText('No service units available yet.')).toBeTruthy();
});

test('a taken plate is refused, unless a try whose reply was lost took it', async () => {
  const createMotorcycle = jest.fn().mockRejectedValue(problem(409, 'plate_taken'));
  await renderApp('/add-motorcycle', { as: 'owner', api: { ...api, createMotorcycle } });
  const press = async (name) => userEvent.press(await screen.findByRole('button', { name }));
  const typed = {
    Model: 'Street 300',
    Plate: 'abc1d23',
    Colour: 'Red',
    Year: '2022',
    Mileage: '8400',
  };
  for (const [label, text] of Object.entries(typed))
    fireEvent.changeText(await screen.findByLabelText(label), text);
  await press('Save');
  await screen.findByText('You already have a motorcycle with this plate.');

  createMotorcycle.mockRejectedValueOnce(NO_REPLY);
  await press('Save');
  await press('Retry');

  await waitFor(() => expect(screen.queryByLabelText('Plate')).toBeNull());
  expect(await screen.findByText('ABC1D23')).toBeTruthy();
});

test('a signed-in phone registers for push, and a tap that started the app opens its booking', async () => {
  const content = { data: { bookingId: 'tapped' } };
  Notifications.getLastNotificationResponse.mockReturnValueOnce({
    notification: { request: { content } },
  });
  const { callsTo } = await renderApp('/motorcycles', { as: 'owner', api });

  const device = { platform: Platform.OS, pushToken: 'ExponentPushToken[test]' };
  await waitFor(() => expect(callsTo('registerDevice')[0]?.body).toEqual(device));
  await waitFor(() => expect(callsTo('getBooking')[0]?.path).toBe('/bookings/tapped'));
});
