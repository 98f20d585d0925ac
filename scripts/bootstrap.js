// Runs scripts/<name>.ts, first installing the packages if they are missing or out of date.
// It is JavaScript because on a fresh clone nothing can run TypeScript yet.
import { spawnSync } from 'node:child_process';
import { statSync } from 'node:fs';

const [major, minor] = process.versions.node.split('.').map(Number);
if (major < 20 || (major === 20 && minor < 19)) {
  console.error(`Kickstand needs Node 20.19 or newer; this is ${process.versions.node}.`);
  process.exit(1);
}

// `npm install --global git+…` would end with a link to npm's temporary clone, and call it success.
const { npm_config_global, npm_config_install_links, _PACOTE_NO_PREPARE_: inClone } = process.env;
if (inClone && npm_config_global && !npm_config_install_links) {
  console.error('To install Kickstand globally from a git URL, add --install-links.');
  process.exit(1);
}
// The npm commands that are run from here mean this folder, even during a global install.
delete process.env.npm_config_global;

const changedAt = (path) => statSync(path, { throwIfNoEntry: false })?.mtimeMs ?? 0;
const installedAt = changedAt('node_modules/.package-lock.json');

if (installedAt < changedAt('package-lock.json')) {
  console.error('Installing packages…');
  const install = installedAt ? 'install --no-save' : 'ci';
  // The build needs the development packages, also under NODE_ENV=production.
  const flags = '--include=dev --ignore-scripts --no-audit --no-fund --loglevel=error';
  const { status } = spawnSync(`npm ${install} ${flags}`, { shell: true, stdio: ['ignore', 2, 2] });
  if (status !== 0) process.exit(1);
}

const [name] = process.argv.splice(2, 1);
const { register } = await import('tsx/esm/api');
register();
await import(`./${name}.ts`);
