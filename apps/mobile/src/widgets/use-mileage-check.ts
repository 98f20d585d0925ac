import type { Motorcycle } from '@kickstand/contract';
import { isSurprisingJump } from '@kickstand/domain';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../i18n/use-format';
import { confirm } from '../ui/confirm';

type Recorded = Pick<Motorcycle, 'mileageKm' | 'distanceUnit'>;

/** Asks about a reading that is lower than the last, or so much higher that it looks like a typo. */
export function useMileageCheck(
  recorded?: Recorded,
): (typed: Pick<Recorded, 'mileageKm'> & Partial<Recorded>) => Promise<boolean> {
  const { t } = useTranslation('rider');
  const format = useFormat();
  return async ({ mileageKm, distanceUnit = recorded?.distanceUnit }) => {
    if (!recorded) return true;
    if (mileageKm >= recorded.mileageKm && !isSurprisingJump(mileageKm, recorded.mileageKm))
      return true;
    return confirm({
      title: t('checkMileage', { distance: format.distance(mileageKm, distanceUnit) }),
      message: t('lastRecorded', {
        distance: format.distance(recorded.mileageKm, distanceUnit),
      }),
      confirmLabel: t('mileageIsRight'),
    });
  };
}
