import type { counterRoutes } from '@kickstand/contract';
import type { Handlers } from '../../http/context';
import { bookAtCounter, checkLifts } from './book';
import { findCustomers } from './customers';

export const counterHandlers: Handlers<typeof counterRoutes> = {
  findCustomers,
  checkLifts,
  bookAtCounter,
};
