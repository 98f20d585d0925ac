import { fileURLToPath } from 'node:url';

// The built server in apps/api/dist is as deep as this file, so these hold there too.
const fromHere = (path: string): string => fileURLToPath(new URL(path, import.meta.url));

export const migrationsFolder = fromHere('../migrations');
export const webFolder = fromHere('../../mobile/dist');
