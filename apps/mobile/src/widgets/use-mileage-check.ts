import { isSurprisingJump } from '@kickstand/domain';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../i18n/use-format';
import { confirm } from '../ui/confirm';
import { type Reading, useReadingWords } from './use-reading-words';

/** Asks about a reading that is lower than the last, or so much higher that it looks like a typo. */
export function useMileageCheck(
  recorded?: Reading,
): (typed: Pick<Reading, 'mileageKm'> & Partial<Reading>) => Promise<boolean> {
  const { t } = useTranslation('rider');
  const format = useFormat();
  const { lastRecorded } = useReadingWords();
  return async ({ mileageKm, distanceUnit }) => {
    if (!recorded) return true;
    if (mileageKm >= recorded.mileageKm && !isSurprisingJump(mileageKm, recorded.mileageKm))
      return true;
    const unit = distanceUnit ?? recorded.distanceUnit;
    return confirm({
      title: t('checkMileage', { distance: format.distance(mileageKm, unit) }),
      message: lastRecorded({ ...recorded, distanceUnit: unit }),
      confirmLabel: t('mileageIsRight'),
    });
  };
}
