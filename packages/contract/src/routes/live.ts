import { defineRoutes } from '../route';

export const liveRoutes = defineRoutes({});
