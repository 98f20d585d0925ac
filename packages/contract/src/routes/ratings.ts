import { defineRoutes } from '../route';

export const ratingRoutes = defineRoutes({});
