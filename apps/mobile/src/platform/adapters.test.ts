import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { getPermissionsAsync } from 'expo-notifications';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { pickFile, saveFile } from './files';
import { html } from './html';
import { useNotificationPermission } from './notification-permission';
import { print } from './print';
import { tokenStore } from './token-store';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

test('a token that outlived an uninstall is wiped on first launch', async () => {
  await tokenStore.write('of the last owner');
  expect(await tokenStore.read()).toBe('of the last owner');
  await AsyncStorage.clear();
  expect(await tokenStore.read()).toBeUndefined();
});

test('a printout keeps what people typed as text', async () => {
  const rows = ['<script>', `"'&`].map((text) => html`<td>${text}</td>`);
  await print({ title: '</title>', language: 'en', body: html`<tr>${rows}${null}${0}</tr>` });
  const [[{ html: page }]] = printAsync.mock.calls;
  expect(page).toContain('<title>&#60;/title&#62;</title>');
  expect(page).toContain('<tr><td>&#60;script&#62;</td><td>&#34;&#39;&#38;</td>0</tr>');
});

test('closing the print dialog is not a failure, but a failure is', async () => {
  const printout = { title: 'Job card', language: 'en', body: html`` };
  printAsync.mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });
  await print(printout);
  printAsync.mockRejectedValueOnce(new Error('No printer'));
  await expect(print(printout)).rejects.toThrow('No printer');
});

test('a saved file is shared under a safe name, and can be picked again', async () => {
  await saveFile({ name: '../my bike.csv', mimeType: 'text/csv', text: 'Date,Cost' });
  const [[uri]] = shareAsync.mock.calls;
  expect(uri).toMatch(/cache\/\.\.-my-bike\.csv$/);

  getDocumentAsync.mockResolvedValueOnce({ assets: [{ uri, name: 'my bike.csv' }] });
  const picked = await pickFile(['text/csv', '.csv']);
  expect(getDocumentAsync.mock.calls[0][0].type).toEqual(['text/csv']);
  expect(Buffer.from(await picked.bytes()).toString()).toBe('Date,Cost');

  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await pickFile(['text/csv'])).toBeUndefined();
});

test.each([
  ['denied', { status: 'denied', granted: false, canAskAgain: false }],
  ['undetermined', { status: 'undetermined', granted: false, canAskAgain: true }],
  ['granted', { status: 'undetermined', granted: false, canAskAgain: true, ios: { status: 3 } }],
])('notification permission reads as %s, and follows a request', async (state, answer) => {
  getPermissionsAsync.mockResolvedValueOnce(answer);
  const { result } = renderHook(useNotificationPermission);
  await act(async () => undefined);
  expect(result.current.state).toBe(state);
  await act(result.current.request);
  await waitFor(() => expect(result.current.state).toBe('granted'));
});
