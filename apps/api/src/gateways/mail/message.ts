import type { SendMailOptions } from 'nodemailer';
import type { Mail } from './gateway';

export function toMessage(from: string, mail: Mail): SendMailOptions {
  return {
    ...mail,
    from,
    // As an object, so that a comma in the address cannot make it a list of recipients.
    to: { name: '', address: mail.to },
    // Stops out-of-office replies (RFC 3834).
    headers: { 'Auto-Submitted': 'auto-generated' },
  };
}
