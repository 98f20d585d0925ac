import type { User } from '@kickstand/contract';
import type { Role } from '@kickstand/domain';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { noteServerTime } from '../data/core/clock';
import { DataProvider } from '../data/core/DataProvider';
import { beginSession } from '../data/core/sign-in';
import { loadWorkshopStrings } from '../i18n/i18n';
import { App } from '../shell/App';
import { Overlays } from '../ui/Overlays';
import { type FakeApi, fakeApi, type Replies, tokensFor, userWith } from './fake-api';

interface Setting {
  /** Who is signed in. Nobody, unless given. */
  as?: Role | User;
  api?: Replies;
  /** The API's clock. */
  now?: Date;
}

async function show(element: ReactElement, { as, api, now }: Setting): Promise<FakeApi> {
  const user = typeof as === 'string' ? userWith(as) : as;
  const session = user && { getMe: user, refresh: tokensFor(user), signOut: undefined };
  const fake = fakeApi({ ...session, ...api }, now);
  noteServerTime((now ?? new Date()).toUTCString());
  if (user) await beginSession(tokensFor(user));
  render(element);
  await act(async () => undefined);
  return fake;
}

/** The whole app, opened by a link to `path`, with its real navigation. */
export function renderApp(path: string, setting: Setting = {}): Promise<FakeApi> {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`kickstand://${path.replace(/^\//, '')}`);
  return show(<App />, setting);
}

const Stack = createNativeStackNavigator();

/** One screen or component, with the app's data layer, toasts and dialogs around it. */
export async function renderScreen(element: ReactElement, setting: Setting = {}): Promise<FakeApi> {
  await loadWorkshopStrings();
  const app = (
    <DataProvider>
      <NavigationContainer>
        <Stack.Navigator>
          <Stack.Screen name="Test">{() => element}</Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>
      <Overlays />
    </DataProvider>
  );
  return show(app, setting);
}
