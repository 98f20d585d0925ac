import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { type ParsedMail, simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface SmtpService {
  url: string;
  received: (ParsedMail & { recipients: string[] })[];
  /** Set this to refuse a recipient with an SMTP code, or to leave the client waiting. */
  refusal: (address: string) => number | 'hang' | undefined;
  /** Set this to refuse every sender with an SMTP code. */
  senderRefusal?: number;
  close(): Promise<void>;
}

/** A real SMTP server on loopback that keeps what it receives. */
export async function startSmtpService(): Promise<SmtpService> {
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onMailFrom(_sender, _session, done) {
      const responseCode = service.senderRefusal;
      done(responseCode ? Object.assign(new Error('Refused sender'), { responseCode }) : null);
    },
    onRcptTo({ address }, _session, done) {
      const responseCode = service.refusal(address);
      if (responseCode === 'hang') return;
      done(responseCode ? Object.assign(new Error(`Refused ${address}`), { responseCode }) : null);
    },
    onData(stream, { envelope }, done) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      simpleParser(stream).then((mail) => {
        service.received.push({ ...mail, recipients });
        done();
      }, done);
    },
  });
  // A client that is killed resets its connection, which must not end the test.
  smtp.on('error', () => {});
  await once(smtp.listen(0, '127.0.0.1'), 'listening');

  const service: SmtpService = {
    url: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    received: [],
    refusal: () => undefined,
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
  return service;
}
