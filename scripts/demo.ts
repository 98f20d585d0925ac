import { readSettings } from '../apps/api/src/settings';
import { TEST_PASSWORD } from '../apps/api/src/testing/fixtures';
import { DEMO_SIGN_INS } from './lib/demo/cast';
import { seedDemo } from './lib/demo/seed';
import { launch } from './lib/launch';

// Whatever this shell has set, sample data must reach no real database, mailbox or phone.
Object.assign(process.env, {
  DATA_DIR: 'data-demo',
  DATABASE_URL: '',
  DATABASE_LISTEN_URL: '',
  PUBLIC_URL: '',
  SMTP_URL: '',
  PUSH: 'local',
});

await seedDemo(readSettings(process.env));
console.log(`Sign in with the password "${TEST_PASSWORD}":`);
for (const [role, email] of Object.entries(DEMO_SIGN_INS)) console.log(`  ${role}: ${email}`);
await launch();
