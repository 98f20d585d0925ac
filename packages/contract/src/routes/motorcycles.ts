import { defineRoutes } from '../route';

export const motorcycleRoutes = defineRoutes({});
