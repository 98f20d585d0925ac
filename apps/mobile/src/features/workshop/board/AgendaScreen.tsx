import type { ReactElement } from 'react';
import type { ScreenProps } from '../../../navigation/routes';
import { useOwnUnitId } from '../use-own-unit-id';
import { Board } from './Board';

export default function AgendaScreen({ params }: ScreenProps<'Agenda'>): ReactElement {
  return <Board unitId={useOwnUnitId()} params={params} />;
}
