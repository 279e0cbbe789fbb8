import type { SendMailOptions } from 'nodemailer';

import type { OutgoingMail } from './mailer';

export function addressed({ deliverTo, ...mail }: OutgoingMail, from: string): SendMailOptions {
  return { ...mail, from, envelope: { from, to: deliverTo }, disableFileAccess: true, disableUrlAccess: true };
}
