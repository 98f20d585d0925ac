import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { space } from './theme';
import { light } from './theme/colours';

/** A licence plate. Like a real one, it is dark on white by day and by night. */
export function Plate({ plate, large }: { plate: string; large?: boolean }): ReactElement {
  return (
    <View style={styles.hug}>
      <View style={styles.plate}>
        <View style={styles.band} />
        <Text mono preset={large ? 'title' : 'label'} weight="bold" style={styles.letters}>
          {plate}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hug: { flexDirection: 'row', maxWidth: '100%' },
  plate: {
    flexShrink: 1,
    flexDirection: 'row',
    overflow: 'hidden',
    backgroundColor: light.surface,
    borderColor: light.text,
    borderRadius: 4,
    borderWidth: 1.5,
  },
  band: { width: 6, backgroundColor: light.tones.info.ink },
  letters: { color: light.text, letterSpacing: 1, paddingHorizontal: space.sm, paddingVertical: 1 },
});
