import type { ReactElement } from 'react';
import { useUser } from '../../data/core/session';
import ClosuresScreen from './ClosuresScreen';

export default function OwnClosuresScreen(): ReactElement | null {
  const { unitId } = useUser();
  return unitId ? <ClosuresScreen params={{ unitId }} /> : null;
}
