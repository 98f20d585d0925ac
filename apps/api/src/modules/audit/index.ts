import type { auditRoutes } from '@kickstand/contract';
import type { Handlers } from '../../http/context';
import { listAuditEntries } from './log';

export const auditHandlers: Handlers<typeof auditRoutes> = { listAuditEntries };
