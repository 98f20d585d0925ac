import { randomUUID } from 'node:crypto';
import { mkdir, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createTransport } from 'nodemailer';
import type { MailGateway } from './gateway';
import { toMessage } from './message';

/** The stand-in for a mail server: each mail becomes an .eml file, and its subject is printed. */
export function createFolderMail(
  folder: string,
  from: string,
  print: (line: string) => void = console.log,
): MailGateway {
  const composer = createTransport({ streamTransport: true, buffer: true, newline: 'windows' });
  return {
    async send(mail) {
      const { message } = await composer.sendMail(toMessage(from, mail));
      const name = `${new Date().toISOString().replaceAll(':', '-')}-${randomUUID().slice(0, 8)}`;
      const partial = join(folder, `.${name}.partial`);
      await mkdir(folder, { recursive: true, mode: 0o700 });
      await writeFile(partial, message, { mode: 0o600 });
      // Renamed into place, so that whoever watches the folder never reads half a mail.
      await rename(partial, join(folder, `${name}.eml`));
      print(`Mail to ${mail.to}: ${mail.subject}`);
    },
  };
}
