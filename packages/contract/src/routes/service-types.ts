import { defineRoutes } from '../route';

export const serviceTypeRoutes = defineRoutes({});
