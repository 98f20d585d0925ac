import { defineRoutes } from '../route';

export const calendarRoutes = defineRoutes({});
