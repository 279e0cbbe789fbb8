import type { MailOutcome, OutgoingMail } from '../../server/mail/mailer';
import type { World } from './world';

// The office's side of a run. Only the emails that go with Submit are for the default recipients.

const GREYLISTED = 'manager@mine.example';
export const DEFAULT_RECIPIENTS = ['records@mine.example', GREYLISTED];

/** In most runs the accounts have default recipients, and so the switch on Submit is on. */
export async function setDefaultRecipients({ random, accounts }: World): Promise<void> {
  if (random.chance(0.3)) return;
  for (const account of accounts) await account.call('PATCH', '/me', { defaultRecipients: DEFAULT_RECIPIENTS });
}

export const cameWithSubmit = ({ to }: OutgoingMail): boolean => to.includes(GREYLISTED);

/** The mail server, which now and then puts one recipient off at the first try. */
export function takeMail({ random, mail }: World, message: OutgoingMail): MailOutcome {
  const isFirstTry = !mail.some(({ messageId }) => messageId === message.messageId);
  const others = message.deliverTo.filter((address) => address !== GREYLISTED);
  const greylists = isFirstTry && cameWithSubmit(message) && random.chance(0.2);
  if (!greylists || others.length > 0) mail.push(greylists ? { ...message, deliverTo: others } : message);
  return greylists ? { refusals: [{ address: GREYLISTED, verdict: 'deferred', answer: '450 Greylisted' }] } : {};
}

/** The version that a message shows, read from its own words. */
export function notesIn({ text }: OutgoingMail): string {
  return /^NOTES\n(.*)$/m.exec(text)?.[1] ?? '';
}

/** Whether the server has since lost its record of this message, and so cannot know a repeat of the request. */
export function wasForgotten({ mail, losses }: World, message: OutgoingMail): boolean {
  return mail.indexOf(message) < losses.mailForgotten;
}
