import type { ExtraWork } from '@kickstand/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBookingWrites } from '../../data/booking-writes';
import { useWrite } from '../../data/core/use-write';
import { joined } from '../../i18n/joined';
import { useFormat } from '../../i18n/use-format';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { confirm } from '../../ui/confirm';

interface AnswerButtonsProps {
  bookingId: string;
  work: ExtraWork;
  labels: { approve: string; decline: string };
  /** Whether approving is the screen's main action. */
  leading?: boolean;
}

/** An answer is final, so each asks first. */
export function AnswerButtons({
  bookingId,
  work,
  labels,
  leading,
}: AnswerButtonsProps): ReactElement {
  const { t } = useTranslation('rider');
  const format = useFormat();
  const { run, busy } = useWrite(useBookingWrites(bookingId).answerExtraWork);
  const answer = async (approved: boolean, label: string): Promise<void> => {
    const offer = joined(work.description, format.money(work.priceMinor, work.currency));
    const question = {
      title: label,
      message: `${offer}\n${t('extra.final')}`,
      confirmLabel: label,
    };
    if (await confirm(question)) await run(work.id, approved);
  };
  return (
    <ButtonRow>
      <Button
        needsConnection
        busy={busy}
        variant={leading ? 'filled' : 'outlined'}
        label={labels.approve}
        onPress={() => answer(true, labels.approve)}
      />
      <Button
        needsConnection
        label={labels.decline}
        onPress={() => answer(false, labels.decline)}
      />
    </ButtonRow>
  );
}
