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

/** Recipients whom the mail server refused for good, and those that it put off. All the others have the message. */
export type MailOutcome = { rejected: string[]; deferred?: string[] };

export type Mailer = {
  delivery: 'smtp' | 'folder';
  /** Rejects when nobody got the message and a later try may succeed. */
  send(mail: OutgoingMail): Promise<MailOutcome>;
};
