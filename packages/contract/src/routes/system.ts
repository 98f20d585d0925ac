import { defineRoutes } from '../route';

export const systemRoutes = defineRoutes({});
