import { defineRoutes } from '../route';

export const closureRoutes = defineRoutes({});
