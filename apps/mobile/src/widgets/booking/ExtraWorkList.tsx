import type { BookingDetail, ExtraWork } from '@kickstand/contract';
import { isActive } from '@kickstand/domain';
import CheckIcon from 'lucide-react-native/icons/check';
import HourglassIcon from 'lucide-react-native/icons/hourglass';
import XIcon from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joined } from '../../i18n/joined';
import { useFormat } from '../../i18n/use-format';
import { Badge } from '../../ui/Badge';
import { Card } from '../../ui/Card';
import { Section } from '../../ui/Section';
import { Inline } from '../../ui/Stack';
import { Text } from '../../ui/Text';

interface ExtraWorkListProps {
  booking: BookingDetail;
  /** The buttons for a proposal that can still be answered. */
  renderActions?: ((work: ExtraWork) => ReactNode) | undefined;
}

export function ExtraWorkList({ booking, renderActions }: ExtraWorkListProps): ReactElement | null {
  const { t } = useTranslation('rider');
  const format = useFormat();
  if (booking.extraWork.length === 0) return null;
  return (
    <Section title={t('extra.title')}>
      {booking.extraWork.map((work) => {
        const isOpen = !work.answer && isActive(booking.status);
        return (
          <Card key={work.id} selected={isOpen}>
            <Inline justify="space-between" align="flex-start">
              <Text weight="medium">{work.description}</Text>
              <Text weight="bold" figures>
                {format.money(work.priceMinor, work.currency)}
              </Text>
            </Inline>
            {work.answer ? (
              <GivenAnswer answer={work.answer} />
            ) : (
              <Badge
                tone="warning"
                icon={HourglassIcon}
                label={t(isOpen ? 'extra.waiting' : 'extra.unanswered')}
              />
            )}
            {isOpen && renderActions?.(work)}
          </Card>
        );
      })}
    </Section>
  );
}

function GivenAnswer({ answer }: { answer: NonNullable<ExtraWork['answer']> }): ReactElement {
  const { t } = useTranslation('rider');
  const format = useFormat();
  const who = t(`extra.by.${answer.via}`, { name: answer.byName ?? t('extra.someone') });
  return (
    <Inline wrap>
      {answer.approved ? (
        <Badge tone="success" icon={CheckIcon} label={t('extra.approved')} />
      ) : (
        <Badge icon={XIcon} label={t('extra.declined')} />
      )}
      <Text preset="caption" ink="muted">
        {joined(who, format.dateTime(answer))}
      </Text>
    </Inline>
  );
}
