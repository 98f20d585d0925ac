import { createTransport } from 'nodemailer';
import { MailError, type MailGateway } from './gateway';
import { toMessage } from './message';

const TIMEOUT_MS = 10_000;
const NO_SUCH_MAILBOX = [550, 551, 553];

interface SmtpFailure {
  code?: string;
  command?: string;
  responseCode?: number;
}

export function createSmtpMail(url: string, from: string, timeoutMs = TIMEOUT_MS): MailGateway {
  const transport = createTransport({
    url,
    dnsTimeout: timeoutMs,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
  });
  return {
    async send(mail) {
      try {
        await transport.sendMail(toMessage(from, mail));
      } catch (error) {
        throw toMailError(error as SmtpFailure);
      }
    },
  };
}

function toMailError({ code = 'ESMTP', command, responseCode }: SmtpFailure): MailError {
  if (!responseCode) return new MailError(code, false);
  const permanent = command === 'RCPT TO' && NO_SUCH_MAILBOX.includes(responseCode);
  return new MailError(`${code} ${responseCode}`, permanent);
}
