import type { LogbookSummary } from '@kickstand/contract';
import { useTranslation } from 'react-i18next';
import { useLogbookWrites } from '../../data/logbook';
import { useFormat } from '../../i18n/use-format';
import { confirm } from '../../ui/confirm';

/** A typo in an entry raises the motorcycle's mileage. Correcting the one offers to correct the other. */
export function useMileageCorrection(
  motorcycleId: string,
  { motorcycle: bike, readings }: LogbookSummary,
): (fromKm: number | null, toKm: number | null) => Promise<void> {
  const { t } = useTranslation('logbook');
  const format = useFormat();
  const { correctMileage } = useLogbookWrites(motorcycleId);
  const shown = (km: number): { distance: string } => ({
    distance: format.distance(km, bike.distanceUnit),
  });
  return async (fromKm, toKm) => {
    if (fromKm !== bike.mileageKm || toKm === null || toKm >= fromKm) return;
    const others = readings.map(({ mileageKm }) => mileageKm).filter((km) => km < fromKm);
    const highest = Math.max(toKm, ...others);
    const agreed = await confirm({
      title: t('entry.correctQuestion'),
      message: t('entry.correctHint', shown(fromKm)),
      confirmLabel: t('entry.correct', shown(highest)),
      cancelLabel: t('entry.keep', shown(fromKm)),
    });
    if (agreed) await correctMileage(highest);
  };
}
