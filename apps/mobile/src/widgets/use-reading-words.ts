import type { Motorcycle } from '@kickstand/contract';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../i18n/use-format';

export type Reading = Pick<Motorcycle, 'mileageKm' | 'distanceUnit'>;

/** Zero is not shown as a figure: a motorcycle booked by phone has it until someone looks. */
export function useReadingWords(): Record<'mileage' | 'lastRecorded', (of: Reading) => string> {
  const { t } = useTranslation('rider');
  const format = useFormat();
  const mileage = ({ mileageKm, distanceUnit }: Reading): string =>
    mileageKm > 0 ? format.distance(mileageKm, distanceUnit) : t('noMileage');
  return {
    mileage,
    lastRecorded: (reading) =>
      reading.mileageKm > 0 ? t('lastRecorded', { distance: mileage(reading) }) : t('noneRecorded'),
  };
}
