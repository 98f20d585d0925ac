import { defineRoutes } from '../route';

export const logbookRoutes = defineRoutes({});
