import { BOOKING_STATUSES, type BookingStatus } from '@kickstand/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chips } from '../ui/Chips';

interface StatusFilterProps {
  value: BookingStatus | undefined;
  onChange: (status: BookingStatus | undefined) => void;
}

export function StatusFilter(props: StatusFilterProps): ReactElement {
  const { t } = useTranslation(['rider', 'common']);
  const statuses = BOOKING_STATUSES.map((value) => ({ value, label: t(`common:status.${value}`) }));
  const options = [{ value: undefined, label: t('common:all') }, ...statuses];
  return <Chips {...props} label={t('status')} options={options} layout="scroll" />;
}
