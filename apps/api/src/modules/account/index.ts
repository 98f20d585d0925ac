import type { accountRoutes } from '@kickstand/contract';
import type { Handlers } from '../../http/context';
import { changePassword } from '../auth/password';
import { deleteMe } from './deletion';
import { exportMyData } from './export';
import { getMe, updateMe } from './profile';
import { endOtherSessions, endSession, listSessions } from './sign-ins';

export const accountHandlers: Handlers<typeof accountRoutes> = {
  getMe,
  updateMe,
  deleteMe,
  changePassword,
  exportMyData,
  listSessions,
  endOtherSessions,
  endSession,
};
