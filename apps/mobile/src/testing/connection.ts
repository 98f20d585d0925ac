import NetInfo from '@react-native-community/netinfo';
import { act } from '@testing-library/react-native';

/** Switches the phone's connection, as airplane mode does. Null is NetInfo's "not known yet". */
export function setConnected(isConnected: boolean | null): void {
  act(() => (NetInfo as unknown as { emit(state: object): void }).emit({ isConnected }));
}
