import { createTransport } from 'nodemailer';

import { addressed } from './envelope';
import type { Mailer, MailOutcome } from './mailer';

type SmtpFailure = {
  code?: string;
  command?: string;
  response?: string;
  responseCode?: number;
  recipient?: string;
  rejectedErrors?: SmtpFailure[];
};

/** The mail server will never take this message, whoever it is for: too large, say. */
export class MessageRefusedError extends Error {}

// 530 to 538 are about our sign-in at the mail server, which its operator can mend.
function isFinal({ responseCode = 0 }: SmtpFailure): boolean {
  return responseCode >= 500 && Math.floor(responseCode / 10) !== 53;
}

function outcomeOf(refusals: readonly SmtpFailure[] = []): MailOutcome {
  const addressesOf = (some: SmtpFailure[]): string[] => some.flatMap(({ recipient }) => recipient ?? []);
  return {
    rejected: addressesOf(refusals.filter(isFinal)),
    deferred: addressesOf(refusals.filter((refusal) => !isFinal(refusal))),
  };
}

export function smtpMailer(url: string, from: string): Mailer {
  const transport = createTransport({ url, connectionTimeout: 20_000, greetingTimeout: 20_000 });
  return {
    delivery: 'smtp',
    async send(mail) {
      try {
        return outcomeOf(((await transport.sendMail(addressed(mail, from))) as SmtpFailure).rejectedErrors);
      } catch (error) {
        const failure = error as SmtpFailure;
        if (failure.command === 'RCPT TO' && failure.rejectedErrors?.every(isFinal)) {
          return outcomeOf(failure.rejectedErrors);
        }
        const isTooLarge =
          failure.command === 'MAIL FROM' && (failure.code === 'EMESSAGE' || failure.responseCode === 552);
        if (isTooLarge || (failure.command === 'DATA' && isFinal(failure))) {
          throw new MessageRefusedError(failure.response ?? 'It is too large', { cause: error });
        }
        throw error;
      }
    },
  };
}
