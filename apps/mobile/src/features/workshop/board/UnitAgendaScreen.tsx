import type { ReactElement } from 'react';
import { useUnit } from '../../../data/units';
import { Header } from '../../../navigation/Header';
import type { ScreenProps } from '../../../navigation/routes';
import { Board } from './Board';

/** An administrator's view of a unit's board, which is for reading only. */
export default function UnitAgendaScreen({ params }: ScreenProps<'UnitAgenda'>): ReactElement {
  const unit = useUnit(params.unitId).data;
  return (
    <>
      <Header title={unit?.name} />
      <Board unitId={params.unitId} params={params} />
    </>
  );
}
