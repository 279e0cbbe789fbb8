import { createTransport } from 'nodemailer';

import { addressed } from './envelope';
import { MessageRefusedError, ReplyLostError, type Mailer, type MailOutcome, type OutgoingMail } from './mailer';
import { judgeRecipient, refusesTheMessage, type SmtpReply } from './smtpReplies';

type SmtpResult = SmtpReply & { code?: string; command?: string; recipient?: string; rejectedErrors?: SmtpResult[] };

// RFC 5321 4.5.3.2 allows a busy mail server 5 minutes to greet, and 10, nodemailer's default, to confirm a message.
const TIMEOUTS = { connectionTimeout: 20_000, greetingTimeout: 300_000, socketCloseTimeout: 1_000 };

function outcomeOf({ rejectedErrors = [] }: SmtpResult, answer?: string): MailOutcome {
  const refusals = rejectedErrors.map((reply) => ({
    address: reply.recipient ?? '',
    verdict: judgeRecipient(reply),
    answer: reply.response ?? '',
  }));
  return { refusals, answer };
}

function errorFrom(error: unknown, wasTransmitted: boolean): unknown {
  const failure = error as SmtpResult;
  const isTooLarge = failure.command === 'MAIL FROM' && (failure.code === 'EMESSAGE' || failure.responseCode === 552);
  if (isTooLarge || (failure.command === 'DATA' && refusesTheMessage(failure))) {
    return new MessageRefusedError(failure.response ?? 'It is too large', { cause: error });
  }
  return wasTransmitted && !failure.responseCode ? new ReplyLostError({ cause: error }) : error;
}

async function transact(url: string, from: string, mail: OutgoingMail, signal?: AbortSignal): Promise<MailOutcome> {
  const transport = createTransport({ url, ...TIMEOUTS });
  let wasTransmitted = false;
  transport.use('stream', ({ message }, done) => {
    message.processFunc((content) => content.once('end', () => (wasTransmitted = true)));
    done();
  });
  try {
    const result = (await transport.sendMail({ ...addressed(mail, from), signal })) as SmtpResult;
    return outcomeOf(result, result.response);
  } catch (error) {
    const failure = error as SmtpResult;
    if (failure.command === 'RCPT TO' && failure.rejectedErrors) return outcomeOf(failure);
    throw errorFrom(error, wasTransmitted);
  } finally {
    transport.close();
  }
}

export function smtpMailer(url: string, from: string): Mailer {
  return { delivery: 'smtp', send: (mail, signal) => transact(url, from, mail, signal) };
}
