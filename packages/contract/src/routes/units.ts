import { defineRoutes } from '../route';

export const unitRoutes = defineRoutes({});
