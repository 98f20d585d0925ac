import type { Booking } from '@kickstand/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBookingWrites } from '../../../data/booking-writes';
import { useWrite } from '../../../data/core/use-write';
import { Button } from '../../../ui/Button';
import type { OpenSheet } from './JobSheet';

interface NextActionProps {
  job: Booking;
  variant: 'filled' | 'plain';
  onSheet: (sheet: OpenSheet) => void;
}

/** The one thing that an active booking most likely needs next. */
export function NextAction({ job, variant, onSheet }: NextActionProps): ReactElement {
  const { t } = useTranslation('staff');
  const { id, status, waitingForParts } = job;
  const resume = useWrite(useBookingWrites(id).postUpdate);
  const step = status === 'scheduled' ? 'start' : waitingForParts ? 'partsArrived' : 'complete';
  const label = t(`action.${step}`);
  return (
    <Button
      needsConnection
      variant={variant}
      label={label}
      // On the board every card has one of these.
      spokenLabel={variant === 'plain' ? `${label}: ${job.plate}` : undefined}
      busy={resume.busy}
      onPress={() =>
        step === 'partsArrived'
          ? resume.run({ waitingForParts: false })
          : onSheet({ id, kind: step })
      }
    />
  );
}
