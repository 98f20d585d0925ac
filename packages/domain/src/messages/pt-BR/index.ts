import type { en } from '../en';
import { accounts } from './accounts';
import { admin } from './admin';
import { core } from './core';
import { logbook } from './logbook';
import { notices } from './notices';
import { rider } from './rider';
import { staff } from './staff';

export const ptBR: typeof en = {
  ...core,
  ...accounts,
  ...admin,
  ...logbook,
  ...notices,
  ...rider,
  ...staff,
};
