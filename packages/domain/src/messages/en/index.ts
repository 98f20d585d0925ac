import { accounts } from './accounts';
import { admin } from './admin';
import { core } from './core';
import { logbook } from './logbook';
import { notices } from './notices';
import { rider } from './rider';
import { staff } from './staff';

/** Every problem code and field message, in i18next's format. */
export const en = { ...core, ...accounts, ...admin, ...logbook, ...notices, ...rider, ...staff };
