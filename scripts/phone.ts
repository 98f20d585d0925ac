// Serves the API on this computer's network address, and the phone app pointed at it.
import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import { launch } from './lib/launch';
import { root } from './lib/run';

const host =
  process.env.HOST ||
  Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;
if (!host) {
  console.error('This computer is on no network. Join the one that the phone is on.');
  process.exit(1);
}

process.env.HOST = host;
await launch();
if (process.exitCode) process.exit();

const expo = spawn(
  process.execPath,
  [
    createRequire(import.meta.url).resolve('expo/bin/cli'),
    'start',
    host.startsWith('127.') ? '--localhost' : '--lan',
  ],
  {
    cwd: join(root, 'apps/mobile'),
    stdio: 'inherit',
    env: {
      ...process.env,
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_API_URL: `http://${host}:${process.env.PORT || 3000}`,
      REACT_NATIVE_PACKAGER_HOSTNAME: host,
    },
  },
);
// Expo takes over the keyboard, so Ctrl+C reaches it alone.
const stopServer = (): void => void process.kill(process.pid, 'SIGTERM');
expo.on('exit', stopServer);
process.on('exit', () => expo.kill());
