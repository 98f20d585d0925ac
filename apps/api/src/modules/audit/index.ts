import type { auditRoutes } from '@kickstand/contract';
import type { Handlers } from '../../http/context';

export const auditHandlers: Handlers<typeof auditRoutes> = {};
