import type { Motorcycle } from '@kickstand/contract';
import type { ReactElement } from 'react';
import { useFormat } from '../../i18n/use-format';
import { Plate } from '../../ui/Plate';
import { Inline, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';

/** Says which motorcycle a screen is about. */
export function MotorcycleLine({ bike }: { bike: Motorcycle }): ReactElement {
  return (
    <Inline justify="space-between">
      <Stack gap="xs" style={{ flexShrink: 1 }}>
        <Text preset="title">{bike.model}</Text>
        <Text figures preset="label" weight="regular" ink="muted">
          {useFormat().distance(bike.mileageKm, bike.distanceUnit)}
        </Text>
      </Stack>
      <Plate plate={bike.plate} />
    </Inline>
  );
}
