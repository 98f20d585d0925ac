import { liftUse } from './lifts';
import type { WorkshopDay } from './slots';
import { subtract, totalLength } from './spans';

/** How full a day is: by places or by lift time, whichever runs out first. Null when it is closed. */
export function loadOf({ plan, capacityPerSlot, lifts, jobs }: WorkshopDay): number | null {
  const open = totalLength(plan.working);
  if (open === 0) return null;
  const places = plan.slots.length * capacityPerSlot;
  const byPlaces = places === 0 ? 0 : jobs.filter((job) => job.takesSlot).length / places;
  if (lifts === null) return byPlaces;
  const onLifts = jobs.map(
    (job) => open - totalLength(subtract(plan.working, [liftUse(plan, job)])),
  );
  return Math.max(byPlaces, onLifts.reduce((sum, time) => sum + time, 0) / (open * lifts));
}
