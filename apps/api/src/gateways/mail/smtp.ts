import { createTransport } from 'nodemailer';
import { MailError, type MailGateway } from './gateway';
import { toMessage } from './message';

const TIMEOUT_MS = 10_000;
const NO_SUCH_MAILBOX = [550, 551, 553];
const TLS_FAULT = /CERT|^ERR_(SSL|TLS)_|^UNABLE_TO_/;

interface SmtpFailure {
  code?: string;
  /** Node's code, where nodemailer has put its own in `code`. */
  originalCode?: string;
  command?: string;
  responseCode?: number;
}

export function createSmtpMail(url: string, from: string, timeoutMs = TIMEOUT_MS): MailGateway {
  const transport = createTransport({
    url,
    // Otherwise a password would travel in clear to a server that does not offer STARTTLS.
    requireTLS: new URL(url).password !== '',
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

/** nodemailer files a failed handshake under sockets, and a refused sender with refused recipients. */
function codeOf({ code = 'ESMTP', originalCode = '', command }: SmtpFailure): string {
  if (TLS_FAULT.test(originalCode)) return `ETLS ${originalCode}`;
  return code === 'EENVELOPE' && command === 'MAIL FROM' ? 'ESENDER' : code;
}

function toMailError(failure: SmtpFailure): MailError {
  const { command, responseCode } = failure;
  const code = codeOf(failure);
  if (!responseCode) return new MailError(code, false);
  const permanent = command === 'RCPT TO' && NO_SUCH_MAILBOX.includes(responseCode);
  return new MailError(`${code} ${responseCode}`, permanent);
}
