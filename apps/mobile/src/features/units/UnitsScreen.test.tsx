import { screen, userEvent } from '@testing-library/react-native';
import { renderApp } from '../../testing/render';

const none = { items: [], nextCursor: null };

test('a unit is added once its hours make sense', async () => {
  const api = await renderApp('/units', {
    as: 'admin',
    api: {
      listUnits: none,
      listServiceTypes: none,
      listUsers: none,
      createUnit: () => new Promise(() => undefined),
    },
  });
  await userEvent.press(await screen.findByRole('button', { name: 'Add unit' }));
  await userEvent.paste(await screen.findByLabelText('Name'), 'Porto');
  await userEvent.paste(screen.getByLabelText('Address'), 'Rua Nova 4');
  await userEvent.paste(screen.getByLabelText('City'), 'Porto');
  await userEvent.paste(screen.getByLabelText('Monday closes'), '7');
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));
  expect(await screen.findByText('The end must be after the start.')).toBeOnTheScreen();
  expect(api.callsTo('createUnit')).toEqual([]);

  await userEvent.paste(screen.getByLabelText('Monday closes'), '1830');
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));
  expect(api.callsTo('createUnit')).toMatchObject([
    { body: { name: 'Porto', hours: { mon: ['08:00', '18:30'], sun: null } } },
  ]);
});
