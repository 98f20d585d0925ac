import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { currentUser } from '../../data/core/session';
import { tokenStore } from '../../platform/token-store';
import { problem, userWith } from '../../testing/fake-api';
import { renderApp, renderScreen } from '../../testing/render';
import ProfileScreen from './ProfileScreen';

const press = async (name) => userEvent.press(await screen.findByRole('button', { name }));

test('it shows who is signed in, and asks for a permission that was never given', async () => {
  Notifications.getPermissionsAsync.mockResolvedValueOnce({ granted: false, canAskAgain: true });
  await renderScreen(<ProfileScreen />, { as: 'owner' });
  for (const text of ['Ana Costa', 'ana@example.com', 'Not allowed yet'])
    await screen.findByText(text);
  await press(/Allow notifications/);
  await screen.findByText('Allowed');
  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(
    Platform.OS === 'android' ? 1 : 0,
  );
});

test('a blocked permission leads to the phone’s settings, and staff get no rider switches', async () => {
  Notifications.getPermissionsAsync.mockResolvedValueOnce({ granted: false, canAskAgain: false });
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await renderScreen(<ProfileScreen />, { as: 'staff' });
  await press(/Open settings/);
  expect(openSettings).toHaveBeenCalled();
  expect(screen.queryByRole('switch')).toBeNull();
});

test('a switch moves back when its change is not saved', async () => {
  const updateMe = () => Promise.reject(problem(503, 'unavailable'));
  const api = await renderScreen(<ProfileScreen />, { as: 'owner', api: { updateMe } });
  const reminders = () => screen.getByRole('switch', { name: 'Reminders' });
  fireEvent.press(reminders());
  expect(reminders()).not.toBeChecked();
  await screen.findByRole('button', { name: 'Retry' });
  expect(reminders()).toBeChecked();

  api.replies.updateMe = ({ body }) => userWith('owner', body);
  await press('Retry');
  await waitFor(() => expect(currentUser().remindersEnabled).toBe(false));
  expect(reminders()).not.toBeChecked();
});

test('deleting the account needs the typed word, and ends at Sign in with no token left', async () => {
  const api = await renderApp('/delete-account', { as: 'owner', api: { deleteMe: undefined } });
  await press('Delete my account');
  await screen.findByText('Type DELETE to confirm.');
  expect(api.callsTo('deleteMe')).toEqual([]);

  fireEvent.changeText(screen.getByLabelText('Type DELETE to confirm'), 'DELETE');
  await press('Delete my account');
  await screen.findByRole('button', { name: 'Sign in' });
  await waitFor(async () => expect(await tokenStore.read()).toBeUndefined());
});
