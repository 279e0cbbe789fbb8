import type { RecipientVerdict } from './smtpReplies';

export type OutgoingMail = {
  /** The same at every try, so that mail programs can drop a repeat. */
  messageId: string;
  date: Date;
  to: string[];
  /** Those of `to` who are still to get it. */
  deliverTo: string[];
  replyTo: string;
  subject: string;
  text: string;
  html: string;
  attachments: { filename: string; contentType: string; content: Buffer }[];
};

/** `answer` is the mail server's, word for word. */
export type RecipientRefusal = { address: string; verdict: RecipientVerdict; answer: string };

/** Everyone who was not refused has the message. `answer` is the mail server's word for that. */
export type MailOutcome = { refusals?: RecipientRefusal[]; answer?: string };

/** The mail server will never take this message, whoever it is for: too large, say. */
export class MessageRefusedError extends Error {}

/** The whole message went to the mail server, which may or may not have taken it. */
export class ReplyLostError extends Error {
  constructor(options: ErrorOptions) {
    super('The connection to the mail server was lost before it confirmed the message', options);
  }
}

export type Mailer = {
  delivery: 'smtp' | 'folder';
  /** Rejects with one of the two errors above, or else when nobody got the message and a later try may succeed. */
  send(mail: OutgoingMail, signal?: AbortSignal): Promise<MailOutcome>;
};
