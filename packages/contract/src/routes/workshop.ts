import { defineRoutes } from '../route';

export const workshopRoutes = defineRoutes({});
