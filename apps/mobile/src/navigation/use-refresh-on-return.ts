import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

interface Refreshable {
  refetch(options: { cancelRefetch: boolean }): Promise<unknown>;
}

/** A screen stays mounted behind the others, and so would show what it had when it was left. */
export function useRefreshOnReturn({ refetch }: Refreshable): void {
  const navigation = useNavigation();
  useEffect(
    () => navigation.addListener('focus', () => refetch({ cancelRefetch: false })),
    [navigation, refetch],
  );
}
