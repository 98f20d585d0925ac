import type { Unit } from '@kickstand/contract';
import type { ReactElement } from 'react';
import { joined } from '../../i18n/joined';
import { useFormat } from '../../i18n/use-format';
import { Text } from '../../ui/Text';

/** Whose closures these are and, if it is not the device's, on which clock. */
export function UnitLine({ unit }: { unit: Unit }): ReactElement {
  const zone = useFormat().zone(unit.timezone);
  return <Text ink="muted">{joined(unit.name, zone)}</Text>;
}
