import { useUser } from '../../data/core/session';

/** For screens that only staff have, each of whom belongs to a unit. */
export function useOwnUnitId(): string {
  return useUser().unitId ?? '';
}
