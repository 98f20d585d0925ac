import type { closureRoutes } from '@kickstand/contract';
import type { Handlers } from '../../http/context';
import { createClosure, listClosures, previewClosure, removeClosure } from './closures';

export const closureHandlers: Handlers<typeof closureRoutes> = {
  listClosures,
  previewClosure,
  createClosure,
  removeClosure,
};
