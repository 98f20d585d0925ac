import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useLayoutEffect } from 'react';

interface HeaderProps {
  /** Replaces the title in the header and in the browser's tab. */
  title?: string | undefined;
  /** Buttons for the end of the header. */
  children?: ReactNode;
}

/** Render anywhere in a screen to fill the platform's header from that screen's data. */
export function Header({ title, children }: HeaderProps): null {
  const navigation = useNavigation();
  useLayoutEffect(() => {
    navigation.setOptions({ ...(title && { title }), headerRight: () => children });
  }, [navigation, title, children]);
  return null;
}
