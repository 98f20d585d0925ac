import { act, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { bookingWith, NOW } from '../../testing/bookings';
import { renderApp } from '../../testing/render';

const devices = { registerDevice: ({ body }) => ({ id: body.pushToken }), removeDevice: undefined };
const bodies = ({ callsTo }) => callsTo('registerDevice').map(({ body }) => body);

beforeEach(() =>
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true, canAskAgain: true }),
);

test('a new token replaces the old registration', async () => {
  const api = await renderApp('/history', { as: 'owner', api: devices });
  await waitFor(() =>
    expect(bodies(api)).toEqual([{ platform: Platform.OS, pushToken: 'ExponentPushToken[test]' }]),
  );
  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(
    Platform.OS === 'android' ? 1 : 0,
  );

  Notifications.getExpoPushTokenAsync.mockResolvedValueOnce({ data: 'renewed' });
  const native = { type: Platform.OS, data: 'native' };
  await act(async () => Notifications.addPushTokenListener.mock.lastCall[0](native));

  await waitFor(() => expect(api.callsTo('removeDevice')).toHaveLength(1));
  expect(decodeURIComponent(api.callsTo('removeDevice')[0].path)).toBe(
    '/devices/ExponentPushToken[test]',
  );
  expect(bodies(api)[1].pushToken).toBe('renewed');
  expect(Notifications.getExpoPushTokenAsync).toHaveBeenLastCalledWith({ devicePushToken: native });
});

test('a permission taken away between two runs takes the device off the record, so mail takes over', async () => {
  const before = await renderApp('/history', { as: 'owner', api: devices });
  await waitFor(() => expect(bodies(before)).toHaveLength(1));
  await act(async () => undefined);
  screen.unmount();

  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });
  const after = await renderApp('/history', { as: 'owner', api: devices });

  await waitFor(() => expect(after.callsTo('removeDevice')).toHaveLength(1));
});

test('a token that never comes holds nothing up, and a push refreshes the open booking', async () => {
  Notifications.getExpoPushTokenAsync.mockReturnValueOnce(new Promise(() => {}));
  const api = await renderApp('/bookings/booking-id', {
    as: 'owner',
    now: NOW,
    api: { getBooking: bookingWith() },
  });
  await screen.findByText('MNT-270308-0001');
  await waitFor(() => expect(Notifications.addNotificationReceivedListener).toHaveBeenCalled());

  api.replies.getBooking = bookingWith({ status: 'in_progress' });
  await act(async () => Notifications.addNotificationReceivedListener.mock.lastCall[0]());

  expect(await screen.findByText('In progress')).toBeTruthy();
});
