import type { ReactElement } from 'react';
import type { ScreenProps } from '../../../navigation/routes';
import { Board } from './Board';

/** An administrator's view of a unit's board, which is for reading only. */
export default function UnitAgendaScreen({ params }: ScreenProps<'UnitAgenda'>): ReactElement {
  return <Board unitId={params.unitId} params={params} />;
}
