import type { serviceTypeRoutes } from '@kickstand/contract';
import type { Handlers } from '../../http/context';
import { createServiceType, listServiceTypes, updateServiceType } from './catalogue';

export const serviceTypeHandlers: Handlers<typeof serviceTypeRoutes> = {
  listServiceTypes,
  createServiceType,
  updateServiceType,
};
