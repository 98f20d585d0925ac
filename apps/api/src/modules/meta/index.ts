import type { metaRoutes } from '@kickstand/contract';
import { sql } from 'drizzle-orm';
import type { Handlers } from '../../http/context';
import { openApiDocument } from './openapi';

// The document changes only with the year, which bounds a motorcycle's model year.
const documents = new Map<number, string>();

export const metaHandlers: Handlers<typeof metaRoutes> = {
  async getHealth({ db }) {
    await db.execute(sql`select 1`);
    return { status: 'ok' };
  },
  async getOpenApi({ now }) {
    const content = documents.get(now.getUTCFullYear()) ?? JSON.stringify(openApiDocument(now));
    documents.set(now.getUTCFullYear(), content);
    return { content };
  },
};
