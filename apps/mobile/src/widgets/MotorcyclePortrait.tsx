import type { Motorcycle } from '@kickstand/contract';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { joined } from '../i18n/joined';
import { MotorcycleDrawing } from '../ui/MotorcycleDrawing';
import { Plate } from '../ui/Plate';
import { Inline, Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { space, useColours, widths } from '../ui/theme';
import { paintNamed } from '../ui/theme/paint';
import { useReadingWords } from './use-reading-words';

interface PortraitProps {
  bike: Pick<Motorcycle, 'model' | 'plate' | 'colour' | 'year' | 'mileageKm' | 'distanceUnit'>;
  /** Stands opposite the mileage. */
  children?: ReactNode;
}

/** A motorcycle as its owner knows it: in its own paint, with its plate and what the odometer shows. */
export function MotorcyclePortrait({ bike, children }: PortraitProps): ReactElement {
  const { outline } = useColours();
  const { width } = useWindowDimensions();
  const sideBySide = width >= widths.readable;
  const drawing = (
    <View style={styles.stage}>
      <MotorcycleDrawing
        width={Math.min(280, width * 0.66)}
        paint={paintNamed(bike.colour) ?? outline}
      />
    </View>
  );
  const name = (
    <Stack gap="xs" style={styles.name}>
      <Text preset="display">{bike.model}</Text>
      <Text ink="muted">{joined(bike.colour, bike.year?.toString())}</Text>
    </Stack>
  );
  const mileage = (
    <Inline justify={sideBySide ? undefined : 'space-between'} gap="md" wrap>
      <Text preset="title" figures>
        {useReadingWords().mileage(bike)}
      </Text>
      {children}
    </Inline>
  );
  const plate = <Plate plate={bike.plate} />;
  return sideBySide ? (
    <Inline gap="xl" align="stretch" style={styles.roomy}>
      <Stack grow justify="space-between">
        <Stack>
          {name}
          {plate}
        </Stack>
        {mileage}
      </Stack>
      {drawing}
    </Inline>
  ) : (
    <Stack gap="sm" style={styles.snug}>
      <Inline justify="space-between" align="flex-start">
        {name}
        <View style={styles.plate}>{plate}</View>
      </Inline>
      {drawing}
      {mileage}
    </Stack>
  );
}

const styles = StyleSheet.create({
  snug: { padding: space.lg },
  roomy: { padding: space.xl },
  name: { flexShrink: 1 },
  plate: { paddingTop: space.xs, maxWidth: '100%' },
  stage: { alignItems: 'center', justifyContent: 'center' },
});
