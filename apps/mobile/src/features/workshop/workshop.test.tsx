import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { printAsync } from 'expo-print';
import { bookingWith, NOW, pageOf, unit } from '../../testing/bookings';
import { problem } from '../../testing/fake-api';
import { renderApp } from '../../testing/render';

jest.mock('expo-print', () => ({ printAsync: jest.fn(async () => undefined) }));

const agendaOf = (...jobs) => ({ ...pageOf(...jobs), date: unit.today, today: unit.today });
const press = async (name) => userEvent.press(await screen.findByRole('button', { name }));

test('the board starts a late job with its mileage on arrival, and the job changes lane', async () => {
  const started = bookingWith({ status: 'in_progress' });
  const api = await renderApp('/agenda', {
    as: 'staff',
    now: NOW,
    api: {
      getUnit: unit,
      getAgenda: agendaOf(bookingWith({ late: true })),
      getBooking: bookingWith(),
      changeBookingStatus() {
        api.replies.getAgenda = agendaOf(started);
        return started;
      },
    },
  });
  expect(await screen.findByText('Late')).toBeTruthy();

  await press('Start: ABC1D23');
  const mileage = await screen.findByLabelText('Mileage on arrival');
  await userEvent.clear(mileage);
  await userEvent.type(mileage, '8.640');
  await userEvent.press(screen.getAllByRole('button', { name: 'Start' }).at(-1));

  expect(await screen.findByText('In the shop')).toBeTruthy();
  expect(api.callsTo('changeBookingStatus')).toMatchObject([
    { body: { toStatus: 'in_progress', mileageKm: 8640 } },
  ]);
});

test('an update sends only what the clerk changed, whatever a colleague did meanwhile', async () => {
  const getBooking = bookingWith({ status: 'in_progress' });
  const api = await renderApp('/agenda/booking-id', {
    as: 'staff',
    now: NOW,
    api: { getUnit: unit, getBooking, postUpdate: getBooking },
  });
  await press('Post update');
  await userEvent.type(await screen.findByLabelText('Message'), 'Washed');
  await press('Post');

  await waitFor(() => expect(api.callsTo('postUpdate')[0]?.body).toEqual({ text: 'Washed' }));
});

test('completing again after a lost reply ends as a success', async () => {
  const events = [{ ...bookingWith().events[0], toStatus: 'completed', byUserId: 'staff-id' }];
  const api = await renderApp('/agenda/booking-id', {
    as: 'staff',
    now: NOW,
    api: {
      getUnit: unit,
      getBooking: bookingWith({ status: 'in_progress' }),
      changeBookingStatus() {
        api.replies.getBooking = bookingWith({ status: 'completed', events });
        throw problem(409, 'illegal_transition');
      },
    },
  });
  await press('Complete');
  await screen.findByLabelText('Work done');

  await userEvent.press(screen.getAllByRole('button', { name: 'Complete' })[0]);

  await waitFor(() => expect(screen.queryByLabelText('Work done')).toBeNull());
});

test('a guest’s job card goes to the printer with a code and without the internal notes', async () => {
  const note = {
    id: 'note-id',
    text: 'Haggles',
    byName: 'Sam',
    localDate: unit.today,
    localTime: '08:00',
  };
  await renderApp('/agenda/booking-id', {
    as: 'staff',
    now: NOW,
    api: {
      getBooking: bookingWith({ ownerId: null, guestId: 'guest-id' }),
      getStaffNotes: { notes: [note], earlierVisits: [] },
      issueClaimCode: { code: '7K2M-9QXD-4TBV', validUntil: '2027-06-07' },
    },
  });
  expect(await screen.findByText('Haggles')).toBeTruthy();

  await press('Print job card');

  await waitFor(() => expect(printAsync).toHaveBeenCalled());
  const [{ html: page }] = printAsync.mock.calls[0];
  expect(page).toContain('7K2M-9QXD-4TBV');
  expect(page).not.toContain('Haggles');
});
