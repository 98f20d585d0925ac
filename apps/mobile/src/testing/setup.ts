import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, configure } from '@testing-library/react-native';
import { readSavedSession } from '../data/core/sign-in';
import { toast } from '../platform/toast';
import { setConnected } from './connection';

// A lazy screen is compiled the first time that a test opens it.
configure({ asyncUtilTimeout: 20_000 });

beforeEach(async () => {
  setConnected(true);
  await AsyncStorage.clear();
  await readSavedSession();
});

afterEach(() => {
  act(() => toast.dismiss());
});

// React Native's animations and lists redraw on timers of their own, which no test can wrap.
const logError = console.error;
console.error = (message, component, ...rest) => {
  const isOwnTimer = /^(Animated|VirtualizedList)/.test(String(component));
  if (!(isOwnTimer && String(message).includes('act('))) logError(message, component, ...rest);
};
