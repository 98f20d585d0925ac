import { offersService } from '@kickstand/domain/scheduling/offer';
import { useEffect } from 'react';
import { useServiceTypes } from '../../data/service-types';
import { useUnits } from '../../data/units';
import type { Params } from '../../navigation/routes';
import { useGo } from '../../navigation/use-go';
import { useBookingDraft } from './use-booking-draft';

/** A link such as "Book" on a due service names the unit and service: go on to what is left to ask. */
export function usePresets({ motorcycleId, unitId, serviceTypeId }: Params['Book']): void {
  const go = useGo();
  const units = useUnits().data;
  const services = useServiceTypes().data;
  const [, update] = useBookingDraft(motorcycleId);

  useEffect(() => {
    if (!(unitId || serviceTypeId) || !units || !services) return;
    const service = services.find(({ id }) => id === serviceTypeId);
    const unit = units.find(
      (each) => each.id === unitId && (!service || offersService(each, service)),
    );
    update({ unit, service, isServicePreset: service !== undefined, slot: undefined });
    go.setParams({ unitId: undefined, serviceTypeId: undefined });
    if (unit) go.to('BookMileage', { motorcycleId });
  }, [motorcycleId, unitId, serviceTypeId, units, services, update, go]);
}
