import type { userRoutes } from '@kickstand/contract';
import type { Handlers } from '../../http/context';
import { updateUser } from './assign';
import { listUsers } from './list';

export const userHandlers: Handlers<typeof userRoutes> = { listUsers, updateUser };
