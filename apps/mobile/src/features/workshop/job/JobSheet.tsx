import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBooking } from '../../../data/bookings';
import { useUnit } from '../../../data/units';
import { AwaitingData } from '../../../ui/QueryState';
import { Sheet } from '../../../ui/Sheet';
import { Bone } from '../../../ui/Skeleton';
import { useOwnUnitId } from '../use-own-unit-id';
import { CancelSheet } from './CancelSheet';
import { CompleteSheet } from './CompleteSheet';
import { ExtraWorkSheet } from './ExtraWorkSheet';
import { CorrectMileageSheet, StartSheet } from './MileageSheets';
import { UpdateSheet } from './UpdateSheet';

const sheets = {
  start: StartSheet,
  mileage: CorrectMileageSheet,
  complete: CompleteSheet,
  cancel: CancelSheet,
  update: UpdateSheet,
  extraWork: ExtraWorkSheet,
};

export interface OpenSheet {
  id: string;
  kind: keyof typeof sheets;
}

interface Opened extends OpenSheet {
  /** The booking is on the screen behind, which keeps its copy current. */
  isOnShow?: boolean;
  onClose: () => void;
}

/** A sheet starts from the booking as it stands now, never from a copy saved hours ago. */
export function JobSheet({ id, kind, isOnShow, onClose }: Opened): ReactElement {
  const { t } = useTranslation('staff');
  const query = useBooking(id);
  const unit = useUnit(useOwnUnitId());
  const Chosen = sheets[kind];
  const isCurrent = isOnShow || query.isFetchedAfterMount || !query.isFetching;
  if (query.data && unit.data && isCurrent) {
    return (
      <Chosen
        booking={query.data}
        today={unit.data.today}
        title={t(`action.${kind}`)}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={t(`action.${kind}`)} onClose={onClose}>
      <AwaitingData query={unit.data ? query : unit} skeleton={<Bone height={140} />} />
    </Sheet>
  );
}
