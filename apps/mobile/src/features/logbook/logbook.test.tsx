import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { NO_REPLY } from '../../testing/fake-api';
import { renderApp } from '../../testing/render';

const motorcycle = {
  id: 'bike-id',
  model: 'Street 300',
  plate: 'ABC1D23',
  colour: 'Red',
  year: 2022,
  mileageKm: 16_095,
  distanceUnit: 'mi',
  activeBooking: null,
  nearestDue: null,
};
const blank = {
  mileageKm: null,
  costMinor: null,
  currency: null,
  notes: null,
  workDone: null,
  unitName: null,
  serviceTypeId: null,
};
const visit = {
  ...blank,
  id: 'visit-id',
  source: 'workshop',
  date: '2026-03-02',
  description: 'Oil change',
  unitName: 'Alfama',
};
const entry = {
  ...blank,
  id: 'entry-id',
  source: 'rider',
  date: '2025-09-08',
  description: 'Chain kit',
  mileageKm: 16_095,
};
const setting = {
  as: 'owner',
  now: new Date('2027-03-08T12:00Z'),
  api: {
    listMotorcycles: { items: [motorcycle], nextCursor: null },
    getMotorcycle: motorcycle,
    listLogbook: { items: [visit, entry], nextCursor: null },
    getLogbookSummary: {
      motorcycle,
      currency: 'EUR',
      readings: [{ date: '2025-01-01', mileageKm: 0 }, entry],
      costs: [
        { year: 2026, currency: 'EUR', totalMinor: 8900 },
        { year: 2026, currency: 'GBP', totalMinor: 12_000 },
      ],
      services: [],
    },
  },
};
const row = (name) => screen.findByRole('button', { name });
const press = async (name, role = 'button') =>
  userEvent.press(await screen.findByRole(role, { name }));

test('the logbook shows visits beside entries, and a visit opens its booking and no form', async () => {
  const { callsTo } = await renderApp('/motorcycles/bike-id/logbook', setting);
  expect(await row('Chain kit')).toHaveTextContent(/2025 · 10,001 mi.*Your entry/);
  expect(await row('Oil change')).toHaveTextContent(/Recorded by the workshop/);
  await press('Cost per year', 'radio');
  expect(screen.getByText('€89.00')).toBeTruthy();
  expect(screen.getByText('£120.00')).toBeTruthy();

  await press('Oil change');
  await waitFor(() => expect(callsTo('getBooking')[0]?.path).toBe('/bookings/visit-id'));
  expect(callsTo('getLogbookEntry')).toEqual([]);
});

test('an entry whose reply was lost is sent again under the same key, and is listed without a refetch', async () => {
  const { callsTo, replies } = await renderApp('/motorcycles/bike-id/logbook', setting);
  await press('Add entry');
  await userEvent.paste(await screen.findByLabelText('Work done'), 'Brake pads');
  await userEvent.paste(screen.getByLabelText('Cost'), '45,90');
  await press('Save');
  await screen.findByRole('button', { name: 'Retry' });

  replies.createLogbookEntry = ({ body }) => ({ ...entry, ...body, id: 'new-id' });
  replies.listLogbook = () => Promise.reject(NO_REPLY);
  await press('Retry');
  expect(await row('Brake pads')).toHaveTextContent(/€45\.90/);
  const [lost, retried] = callsTo('createLogbookEntry');
  expect(retried.body).toMatchObject({ date: '2027-03-08', costMinor: 4590, currency: 'EUR' });
  expect(lost.headers['idempotency-key']).toBeTruthy();
  expect(retried.headers['idempotency-key']).toBe(lost.headers['idempotency-key']);
});

test('a mileage is corrected in the bike’s unit, and the bike that took it can follow', async () => {
  const api = {
    ...setting.api,
    getLogbookEntry: entry,
    replaceLogbookEntry: entry,
    updateMotorcycle: motorcycle,
  };
  const { callsTo } = await renderApp('/motorcycles/bike-id/logbook/entries/entry-id', {
    ...setting,
    api,
  });
  await userEvent.paste(await screen.findByLabelText('Mileage'), '700000');
  await press('Save');
  expect(await screen.findByText('Mileage must be between 0 and 621,370 mi.')).toBeTruthy();
  await userEvent.paste(screen.getByLabelText('Mileage'), '800000');
  expect(screen.getByText('Mileage must be between 0 and 621,370 mi.')).toBeTruthy();

  await userEvent.paste(screen.getByLabelText('Mileage'), '1000');
  await press('Save');
  await press('Change to 1,000 mi');
  await waitFor(() => expect(callsTo('replaceLogbookEntry')).toHaveLength(1));
  expect(callsTo('updateMotorcycle')).toMatchObject([{ body: { mileageKm: 1609 } }]);
});
