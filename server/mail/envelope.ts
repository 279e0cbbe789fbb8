import type { SendMailOptions } from 'nodemailer';
import { encodeWord } from 'nodemailer/lib/mime-funcs';

import type { OutgoingMail } from './mailer';

const ENCODED_WORD_LENGTH = 52;

export function addressed({ deliverTo, subject, ...mail }: OutgoingMail, from: string): SendMailOptions {
  return {
    ...mail,
    // Mail programs would decode typed text that looks encoded, unless it is itself encoded.
    subject: subject.includes('=?') ? encodeWord(subject, 'B', ENCODED_WORD_LENGTH) : subject,
    from,
    envelope: { from, to: deliverTo },
    disableFileAccess: true,
    disableUrlAccess: true,
  };
}
