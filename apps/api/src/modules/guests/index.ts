import type { guestRoutes } from '@kickstand/contract';
import type { Handlers } from '../../http/context';
import { claimMotorcycle } from './claim';
import { issueClaimCode } from './codes';
import { eraseGuest } from './erase';

export const guestHandlers: Handlers<typeof guestRoutes> = {
  issueClaimCode,
  claimMotorcycle,
  eraseGuest,
};
