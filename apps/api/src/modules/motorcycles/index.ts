import type { motorcycleRoutes } from '@kickstand/contract';
import type { Handlers } from '../../http/context';
import { readGarage, readMotorcycle } from './read';
import { createMotorcycle, deleteMotorcycle, updateMotorcycle } from './write';

export const motorcycleHandlers: Handlers<typeof motorcycleRoutes> = {
  listMotorcycles: async ({ db, actor }) => ({ items: await readGarage(db, actor.id) }),
  getMotorcycle: ({ db, actor }, { params }) => readMotorcycle(db, actor.id, params.id),
  createMotorcycle,
  updateMotorcycle,
  deleteMotorcycle,
};
