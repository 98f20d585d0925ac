import { mileageField, modelField } from '@kickstand/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as v from 'valibot';
import { setConnected } from '../../testing/connection';
import { problem } from '../../testing/fake-api';
import { renderScreen } from '../../testing/render';
import { confirm } from '../../ui/confirm';
import { Form, SubmitButton } from '../../ui/fields/Form';
import { MileageField } from '../../ui/fields/NumberField';
import { PasswordField, TextField } from '../../ui/fields/TextField';
import { Screen } from '../../ui/Screen';
import { api } from './api';
import { useApiForm } from './use-api-form';

const schema = v.object({ model: modelField, mileageKm: mileageField, password: v.string() });

function BikeForm({ unit = 'km' }) {
  const form = useApiForm({
    schema,
    defaults: { model: '', password: '' },
    draft: 'bike',
    confirm: ({ mileageKm }) =>
      mileageKm < 500_000 || confirm({ title: 'That far?', confirmLabel: 'Yes' }),
    save: (body) => api.createBooking({ body }),
    fieldOf: { mileage_below_last: 'mileageKm' },
  });
  return (
    <Screen footer={<SubmitButton form={form} label="Save" />}>
      <Form form={form}>
        <TextField form={form} name="model" label="Model" />
        <MileageField form={form} name="mileageKm" label="Mileage" unit={unit} />
        <PasswordField form={form} name="password" label="Password" autoComplete="new-password" />
      </Form>
    </Screen>
  );
}

const open = (createBooking, unit) =>
  renderScreen(<BikeForm unit={unit} />, { as: 'owner', api: { createBooking } });
const press = (name) => fireEvent.press(screen.getByRole('button', { name }));
const savedDraft = async () => JSON.parse(await AsyncStorage.getItem('draft:owner-id:bike'));

function fill(values) {
  for (const [label, text] of Object.entries(values)) {
    fireEvent.changeText(screen.getByLabelText(label), text);
  }
}

test('bad input gets the schema’s message beside its field, and nothing is sent', async () => {
  const fake = await open({});
  fill({ Mileage: '8400.5' });
  press('Save');
  await screen.findByText('Enter a whole number.');
  expect(screen.getByLabelText('Model')).toHaveProp('accessibilityHint', 'This is required.');
  expect(screen.getByLabelText('Mileage')).toHaveDisplayValue('8400.5');
  expect(fake.callsTo('createBooking')).toEqual([]);
});

test('miles are sent as kilometres and read back as typed, once for a double tap', async () => {
  const fake = await open({}, 'mi');
  fill({ Model: ' Street 300 ', Mileage: '10,001' });
  fireEvent(screen.getByLabelText('Mileage'), 'blur');
  press('Save');
  press('Save');
  await waitFor(async () => expect(await savedDraft()).toBeNull());
  expect(fake.callsTo('createBooking').map(({ body }) => body)).toEqual([
    { model: 'Street 300', mileageKm: 16_095, password: '' },
  ]);
  expect(screen.getByLabelText('Mileage')).toHaveDisplayValue('10001');
});

test('a server error keeps the form and offers a retry, which sends what is typed now', async () => {
  const fake = await open(() => Promise.reject(problem(503, 'unavailable')));
  fill({ Model: 'Street 300', Mileage: '8400' });
  press('Save');
  await screen.findByRole('button', { name: 'Retry' });
  expect(await savedDraft()).toEqual({ model: 'Street 300', mileageKm: 8400 });

  fake.replies.createBooking = {};
  fill({ Mileage: '8500' });
  press('Retry');
  await waitFor(async () => expect(await savedDraft()).toBeNull());
  expect(fake.callsTo('createBooking').map(({ body }) => body.mileageKm)).toEqual([8400, 8500]);
});

test('a refusal shows beside its field, or by the button when it has none', async () => {
  const errors = [{ field: 'model', code: 'too_long', values: { max: 1000 } }];
  const fake = await open(() => Promise.reject(problem(400, 'invalid_input', { errors })));
  fill({ Model: 'Street 300', Mileage: '8400' });
  press('Save');
  await screen.findByText('Use at most 1,000 characters.');

  fake.replies.createBooking = () => Promise.reject(problem(409, 'motorcycle_already_booked'));
  press('Save');
  await screen.findByText('This motorcycle already has an active booking.');
  expect(screen.queryByText('Use at most 1,000 characters.')).toBeNull();

  fake.replies.createBooking = {};
  press('Save');
  await waitFor(() => expect(fake.callsTo('createBooking')).toHaveLength(3));
  await waitFor(() => expect(screen.queryByText(/already has/)).toBeNull());
});

test('a draft comes back without its password, and can be discarded', async () => {
  await open({});
  fill({ Model: 'Street 300', Password: 'a long secret' });
  expect(await savedDraft()).toEqual({ model: 'Street 300' });

  screen.unmount();
  await open({});
  expect(screen.getByLabelText('Model')).toHaveDisplayValue('Street 300');
  press('Discard');
  expect(screen.getByLabelText('Model')).toHaveDisplayValue('');
  expect(await savedDraft()).toBeNull();
});

test('offline, a form stays editable but sends nothing, then or later', async () => {
  const fake = await open({});
  setConnected(false);
  fill({ Model: 'Street 300', Mileage: '8400' });
  press('Save');
  expect(screen.getByText('You are offline.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();

  setConnected(null);
  await waitFor(() => expect(fake.callsTo('getMe')).toHaveLength(2));
  expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
  expect(fake.callsTo('createBooking')).toEqual([]);
});

test('a question stands between the form and the save', async () => {
  const fake = await open({});
  fill({ Model: 'Street 300', Mileage: '840000' });
  press('Save');
  fireEvent.press(await screen.findByRole('button', { name: 'Cancel' }));
  await waitFor(() => expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled());
  expect(fake.callsTo('createBooking')).toEqual([]);

  press('Save');
  fireEvent.press(await screen.findByRole('button', { name: 'Yes' }));
  await waitFor(() => expect(fake.callsTo('createBooking')).toHaveLength(1));
});
