import type { RouteName } from '@kickstand/contract';
import type { Scene } from '../scene';
import { type Specimen, specimenOf } from '../specimens';

/** A route's specimen, and more of them where its handler reads some fields only in some cases. */
export function variantsOf(name: RouteName, scene: Scene): Specimen[] {
  const caller = scene.insiders.staff;
  const guest = { name: 'Gil Vaz', phone: '933 000 222', model: 'PCX 125', plate: 'GV-00-AA' };
  const walkIn = { ...guest, serviceTypeId: scene.service.id, source: 'walk_in', startNow: true };
  const more: Partial<Record<RouteName, Specimen[]>> = {
    bookAtCounter: [{ caller, params: { id: scene.unit.id }, body: walkIn }],
    changeBookingStatus: [
      { caller, params: { id: scene.scheduled.id }, body: { toStatus: 'in_progress' } },
      { caller, params: { id: scene.started.id }, body: { toStatus: 'completed' } },
    ],
  };
  return [specimenOf(name, scene), ...(more[name] ?? [])];
}
