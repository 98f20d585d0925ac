import { defineRoutes } from '../route';

export const auditRoutes = defineRoutes({});
