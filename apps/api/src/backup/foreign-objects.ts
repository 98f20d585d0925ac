import type { Tx } from '../db/database';
import { execute } from '../db/execute';
import { appliedMigrations, applyMigrations, type Migration } from '../db/migrate';
import { dropProductSchemas } from '../db/schemas';

// An extension stands for its members. pg_trgm is Kickstand's, whoever installed it.
const OBJECTS = `
  SELECT nspname || '.' || name AS name FROM (
    SELECT oid, relnamespace, relname::text FROM pg_class WHERE relkind IN ('r', 'p', 'v', 'm', 'f', 'S', 'c')
    UNION ALL SELECT oid, relnamespace, relname || '.' || attname
      FROM pg_class JOIN pg_attribute ON attrelid = oid
      WHERE relkind IN ('r', 'p') AND attnum > 0 AND NOT attisdropped
    UNION ALL SELECT oid, pronamespace, proname FROM pg_proc
    UNION ALL SELECT oid, typnamespace, typname FROM pg_type WHERE typtype IN ('e', 'd', 'r')
    UNION ALL SELECT oid, extnamespace, extname FROM pg_extension WHERE extname <> 'pg_trgm'
  ) AS objects (id, namespace, name) JOIN pg_namespace ON pg_namespace.oid = namespace
  WHERE nspname !~ '^(pg_|information_schema$)'
    AND id NOT IN (SELECT objid FROM pg_depend WHERE deptype = 'e')
  ORDER BY 1`;

async function listObjects(tx: Tx): Promise<string[]> {
  return (await execute<{ name: string }>(tx, OBJECTS)).rows.map(({ name }) => name);
}

/**
 * Something that a restore would destroy and that Kickstand did not make. Dropping cascades into
 * other schemas, so this rehearses it and looks for what the migrations do not bring back.
 */
export async function findForeignObject(
  tx: Tx,
  migrations: Migration[],
): Promise<string | undefined> {
  const applied = await appliedMigrations(tx);
  const isOurs = applied[0] === migrations[0]?.hash;
  // When going back to an older release, the newer one's tables cannot be told from a stranger's.
  if (isOurs && applied.length > migrations.length) return undefined;

  const before = await listObjects(tx);
  await execute(tx, 'SAVEPOINT rehearsal');
  await dropProductSchemas(tx);
  if (isOurs) await applyMigrations(tx, migrations.slice(0, applied.length));
  const after = new Set(await listObjects(tx));
  await execute(tx, 'ROLLBACK TO rehearsal; RELEASE rehearsal');
  return before.find((name) => !after.has(name) && !(isOurs && name.startsWith('pgboss.')));
}
