import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useLayoutEffect } from 'react';
import { StyleSheet, View } from 'react-native';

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
    const buttons = <View style={styles.buttons}>{children}</View>;
    const headerRight = children ? () => buttons : undefined;
    navigation.setOptions({ ...(title && { title }), headerRight });
  }, [navigation, title, children]);
  return null;
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', alignItems: 'center', gap: 4, paddingHorizontal: 4 },
});
