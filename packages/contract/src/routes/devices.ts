import { defineRoutes } from '../route';

export const deviceRoutes = defineRoutes({});
