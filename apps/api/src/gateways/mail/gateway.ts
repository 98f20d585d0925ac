export interface MailAttachment {
  filename: string;
  content: string;
  contentType: string;
}

export interface Mail {
  to: string;
  subject: string;
  text: string;
  attachments?: MailAttachment[];
}

export interface MailGateway {
  /** Resolves once the mail has been accepted, and rejects with a `MailError` otherwise. */
  send(mail: Mail): Promise<void>;
}

/** Holds codes only: a mail server's own words may repeat an address or a user name. */
export class MailError extends Error {
  override readonly name = 'MailError';

  constructor(
    code: string,
    /** The address itself was refused, so trying again cannot help. */
    readonly permanent: boolean,
  ) {
    super(code);
  }
}
