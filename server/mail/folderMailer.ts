import { randomUUID } from 'node:crypto';
import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createTransport } from 'nodemailer';

import { addressed } from './envelope';
import type { Mailer } from './mailer';

/** Writes each message as an .eml file named by its Message-ID, so that a repeat replaces it. */
export function folderMailer(folder: string, from: string): Mailer {
  const transport = createTransport({ streamTransport: true, newline: 'windows' });
  return {
    delivery: 'folder',
    async send(mail) {
      const { message } = await transport.sendMail(addressed(mail, from));
      const unfinished = join(folder, `.${randomUUID()}.part`);
      await mkdir(folder, { recursive: true });
      try {
        await writeFile(unfinished, message, { flush: true, mode: 0o600 });
        await rename(unfinished, join(folder, `${mail.messageId.replace(/^<|@.*/g, '')}.eml`));
      } finally {
        await rm(unfinished, { force: true });
      }
      return {};
    },
  };
}
