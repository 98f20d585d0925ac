import * as v from 'valibot';
import { defineRoutes } from '../route';

export const metaRoutes = defineRoutes({
  getHealth: {
    method: 'GET',
    path: '/health',
    summary: '200 when the database answers, else 503',
    access: 'public',
    reply: v.object({ status: v.literal('ok') }),
  },
  getOpenApi: {
    method: 'GET',
    path: '/openapi.json',
    summary: 'This API in OpenAPI 3.1',
    access: 'public',
    download: 'application/json',
  },
});
