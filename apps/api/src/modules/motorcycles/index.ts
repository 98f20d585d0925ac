import type { motorcycleRoutes } from '@kickstand/contract';
import type { Handlers } from '../../http/context';
import { readGarage, readMotorcycle } from './read';
import { createMotorcycle, deleteMotorcycle, updateMotorcycle } from './write';

export const motorcycleHandlers: Handlers<typeof motorcycleRoutes> = {
  listMotorcycles: async ({ db, actor, now }) => ({ items: await readGarage(db, actor.id, now) }),
  getMotorcycle: ({ db, actor, now }, { params }) => readMotorcycle(db, actor.id, params.id, now),
  createMotorcycle,
  updateMotorcycle,
  deleteMotorcycle,
};
