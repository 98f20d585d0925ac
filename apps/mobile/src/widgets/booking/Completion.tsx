import type { BookingDetail } from '@kickstand/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { joined } from '../../i18n/joined';
import { useFormat } from '../../i18n/use-format';
import { Card } from '../../ui/Card';
import { Facts } from '../../ui/Facts';
import { Section } from '../../ui/Section';

/** What staff recorded on completing, if they recorded anything. */
export function Completion({ booking }: { booking: BookingDetail }): ReactElement | null {
  const { t } = useTranslation('rider');
  const format = useFormat();
  const { workDone, totalMinor, currency, nextDueDate, nextDueKm, distanceUnit } = booking;
  const facts = [
    { label: t('completion.workDone'), value: workDone, long: true },
    {
      label: t('completion.total'),
      value: totalMinor !== null && currency && format.money(totalMinor, currency),
    },
    {
      label: t('completion.nextDue'),
      value: joined(
        nextDueDate && format.date(nextDueDate),
        nextDueKm !== null && format.distance(nextDueKm, distanceUnit),
      ),
    },
  ];
  if (!facts.some(({ value }) => value)) return null;
  return (
    <Section title={t('completion.title')}>
      <Card>
        <Facts facts={facts} />
      </Card>
    </Section>
  );
}
