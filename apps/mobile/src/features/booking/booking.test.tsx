import { screen, userEvent } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';
import { bookingWith, NOW } from '../../testing/bookings';
import { renderApp } from '../../testing/render';

const open = (booking, api) =>
  renderApp('/bookings/booking-id', {
    as: 'owner',
    now: NOW,
    api: { getBooking: booking, ...api },
  });
const button = (name) => screen.findByRole('button', { name });

test('a rider cancels after a question, and sees the outcome', async () => {
  const api = await open(bookingWith(), {
    changeBookingStatus() {
      api.replies.getBooking = bookingWith({ status: 'cancelled' });
      return api.replies.getBooking;
    },
  });
  await userEvent.press(await button('Cancel booking'));
  expect(api.callsTo('changeBookingStatus')).toEqual([]);

  await userEvent.press(screen.getAllByRole('button', { name: 'Cancel booking' }).at(-1));

  expect(await screen.findByText('Cancelled')).toBeTruthy();
  expect(api.callsTo('changeBookingStatus')).toMatchObject([{ body: { toStatus: 'cancelled' } }]);
});

test('inside two hours the unit’s number stands beside the Cancel that is not allowed', async () => {
  const dial = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await open(bookingWith({ startsAt: '2027-03-09T10:30:00Z' }));

  expect(await button('Cancel booking')).toBeDisabled();
  expect(screen.queryByRole('button', { name: 'Reschedule' })).toBeNull();
  await userEvent.press(await button('Call 213 456 789'));
  expect(dial).toHaveBeenCalledWith('tel:213456789');
});

test.each([
  ['for good', false, 'Open settings'],
  ['once, after which Android will ask again', true, 'Allow notifications'],
])('with notifications denied %s, a banner says what to do', async (_, canAskAgain, remedy) => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain });
  await open(bookingWith());

  expect(await screen.findByText(/status still updates while this screen is open/)).toBeTruthy();
  expect(await button(remedy)).toBeEnabled();
});
