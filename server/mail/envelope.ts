import { Readable } from 'node:stream';
import { setImmediate as nextTurn } from 'node:timers/promises';
import type { SendMailOptions } from 'nodemailer';
import { encodeWord } from 'nodemailer/lib/mime-funcs';

import type { OutgoingMail } from './mailer';

const ENCODED_WORD_LENGTH = 52;
const PIECE_BYTES = 57 * 1024;

/** Encoding a large file in one go would keep every phone waiting for a fifth of a second. */
async function* piecesOf(content: Buffer): AsyncGenerator<Buffer> {
  for (let start = 0; start < content.length; start += PIECE_BYTES) {
    yield nextTurn(content.subarray(start, start + PIECE_BYTES));
  }
}

export function addressed({ deliverTo, subject, ...mail }: OutgoingMail, from: string): SendMailOptions {
  return {
    ...mail,
    // Mail programs would decode typed text that looks encoded, unless it is itself encoded.
    subject: subject.includes('=?') ? encodeWord(subject, 'B', ENCODED_WORD_LENGTH) : subject,
    attachments: mail.attachments.map((file) => ({ ...file, content: Readable.from(piecesOf(file.content)) })),
    from,
    envelope: { from, to: deliverTo },
    disableFileAccess: true,
    disableUrlAccess: true,
  };
}
