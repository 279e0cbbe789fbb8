import { randomUUID } from 'node:crypto';

import { addressSchema } from '../../src/rules/email/email';
import { OperatorError, reasonOf } from '../errors';
import { smtpMailer } from '../mail/smtpMailer';
import type { Settings } from '../settings';

const PATIENCE_SECONDS = 60;

/** Sends a short message the way that logs are sent, and gives the mail server's answer. It needs no database. */
export async function testEmail({ smtpUrl, mailFrom, publicUrl }: Settings, address: string): Promise<string> {
  if (!smtpUrl || !mailFrom)
    throw new OperatorError('SMTP_URL is not set, so emails are only written to DATA_DIR/mail.');
  const problem = addressSchema.safeParse(address).error?.issues[0]?.message;
  if (problem) throw new OperatorError(`${problem}.`);

  const patience = AbortSignal.timeout(PATIENCE_SECONDS * 1000);
  const { answer, refusals: [refusal] = [] } = await smtpMailer(smtpUrl, mailFrom)
    .send(
      {
        messageId: `<${randomUUID()}@${new URL(publicUrl ?? smtpUrl).hostname}>`,
        date: new Date(),
        to: [address],
        deliverTo: [address],
        replyTo: mailFrom,
        subject: 'Test from Mining Daily Log',
        text: `The server can send email.\n\nLinks to photos and videos will start like this one, which should open from the office:\n${publicUrl}/health\n`,
        html: '',
        attachments: [],
      },
      patience,
    )
    .catch((error: unknown) => {
      throw new OperatorError(
        patience.aborted
          ? `The mail server did not finish within ${PATIENCE_SECONDS} s.`
          : `Not sent. ${reasonOf(error)}`,
      );
    });
  if (refusal) throw new OperatorError(`Not sent. The mail server answered: ${refusal.answer}`);
  return `Sent to ${address}. The mail server answered: ${answer}`;
}
