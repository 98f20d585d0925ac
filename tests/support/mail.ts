import { existsSync } from 'node:fs';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { type ParsedMail, simpleParser } from 'mailparser';

const PATIENCE_MS = 20_000;

/** Reads the mail that a server without SMTP_URL leaves in its data folder. */
export class Mailbox {
  readonly #folder: string;
  readonly #taken = new Set<string | undefined>();

  constructor(dataDir: string) {
    this.#folder = join(dataDir, 'mail');
  }

  /** Everything sent to an address so far, oldest first. */
  async to(address: string): Promise<ParsedMail[]> {
    const names = existsSync(this.#folder) ? await readdir(this.#folder) : [];
    const files = names.filter((name) => name.endsWith('.eml')).sort();
    const mails = await Promise.all(
      files.map(async (name) => simpleParser(await readFile(join(this.#folder, name)))),
    );
    return mails.filter((mail) => [mail.to].flat()[0]?.value[0]?.address === address);
  }

  /** Waits for a mail whose subject matches and that no earlier call has returned. */
  async next(address: string, subject = /./): Promise<ParsedMail> {
    for (
      const start = performance.now();
      performance.now() - start < PATIENCE_MS;
      await sleep(50)
    ) {
      const mail = (await this.to(address)).find(
        (each) => !this.#taken.has(each.messageId) && subject.test(each.subject ?? ''),
      );
      if (!mail) continue;
      this.#taken.add(mail.messageId);
      return mail;
    }
    throw new Error(`No mail matching ${subject} reached ${address}`);
  }

  /** Waits for the next six-digit code. */
  async code(address: string): Promise<string> {
    const sixDigits = /(?<![\d-])\d{6}(?![\d-])/;
    const { subject } = await this.next(address, sixDigits);
    return String(subject?.match(sixDigits));
  }
}
