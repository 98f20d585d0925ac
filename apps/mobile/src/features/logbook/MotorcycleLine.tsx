import type { Motorcycle } from '@kickstand/contract';
import type { ReactElement } from 'react';
import { Plate } from '../../ui/Plate';
import { Inline, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useReadingWords } from '../../widgets/use-reading-words';

/** Says which motorcycle a screen is about. */
export function MotorcycleLine({ bike }: { bike: Motorcycle }): ReactElement {
  return (
    <Inline justify="space-between">
      <Stack gap="xs" style={{ flexShrink: 1 }}>
        <Text preset="title">{bike.model}</Text>
        <Text figures preset="label" weight="regular" ink="muted">
          {useReadingWords().mileage(bike)}
        </Text>
      </Stack>
      <Plate plate={bike.plate} />
    </Inline>
  );
}
