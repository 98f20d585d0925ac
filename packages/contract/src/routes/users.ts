import { defineRoutes } from '../route';

export const userRoutes = defineRoutes({});
