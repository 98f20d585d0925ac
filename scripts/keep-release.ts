// Saves a populated database of this release in tests/releases, for every later release to open.
import { existsSync, mkdirSync } from 'node:fs';
import { dirname } from 'node:path';
import { HOUR } from '@kickstand/domain';
import { writeBackup } from '../apps/api/src/backup/write';
import { guests } from '../apps/api/src/db/schema/guests';
import { MailError } from '../apps/api/src/gateways/mail/gateway';
import { runDueJobs } from '../apps/api/src/jobs/workers';
import type { TestApi } from '../apps/api/src/testing/in-process';
import { buildScene } from '../apps/api/src/testing/scene';
import manifest from '../package.json' with { type: 'json' };
import { cleanUp, scratchFolder } from '../tests/support/cleanup';
import { backupOf, openInstallation, packDatabase } from '../tests/support/releases';
import { allRows } from '../tests/support/tables';

/** The scene of the route tests, and a row in each table that it leaves empty. */
async function populate(api: TestApi): Promise<void> {
  const { make, clock, services } = api;
  const { unit, service, idleBike, insiders } = await buildScene(api);
  const { owner, staff, admin } = insiders;
  const phone = '+351 210 000 000';
  await make.insert(guests, {
    unitId: unit.id,
    name: 'João "Zé" 🏍️',
    phone,
    createdAt: clock.now(),
  });
  await admin.api.updateUnit({ params: unit, body: { capacityPerSlot: 4 } });
  await owner.api.overrideInterval({
    params: { id: idleBike.id, serviceTypeId: service.id },
    body: { intervalKm: 1000, intervalMonths: 6 },
  });
  clock.advance(2 * HOUR);
  await owner.api.updateOdometer({ params: idleBike, body: { mileageKm: 9900 } });
  await runDueJobs(services);
  await api.nobody.forgotPassword({ body: { email: staff.email } });

  // An upgrade must also carry over a notice that is still waiting to be sent.
  await services.settled();
  services.mail.send = () => Promise.reject(new MailError('ECONNECTION', false));
  await make.booking({ unit, service, staff });
  await services.settled();
}

const { version } = manifest;
if (existsSync(backupOf(version))) throw new Error(`Release ${version} has been kept already.`);

const DATA_DIR = scratchFolder();
const api = await openInstallation({ DATA_DIR });
await populate(api);
const tables = Object.entries(await allRows(api.services.database));
const empty = tables.filter(([, rows]) => rows.length === 0).map(([name]) => name);
if (empty.length > 0) throw new Error(`Add rows for ${empty.join(', ')} to \`populate\`.`);

mkdirSync(dirname(backupOf(version)), { recursive: true });
const rowCount = await writeBackup(api.services.database, backupOf(version));
await api.close();
packDatabase(version, DATA_DIR);
await cleanUp();
console.log(`Kept ${rowCount} rows of ${tables.length} tables in ${dirname(backupOf(version))}`);
