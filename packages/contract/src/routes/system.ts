import { defineRoutes } from '../route';
import { deliveryHealthSchema } from './notices';

export const systemRoutes = defineRoutes({
  getSystemHealth: {
    method: 'GET',
    path: '/system',
    summary: 'Whether mail and push are going out, and what failed',
    access: ['admin'],
    reply: deliveryHealthSchema,
  },
});
