import type { ReactElement } from 'react';
import { MotorcycleForm } from './MotorcycleForm';

export default function AddMotorcycleScreen(): ReactElement {
  return <MotorcycleForm />;
}
