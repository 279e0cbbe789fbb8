import type { EmailItem } from '../../../outbox/items';
import type { EmailRequest } from '../../../rules/email/email';
import { draftLogOf } from '../../../rules/form/formReview';
import type { ServerCopies } from '../logs/serverCopies';
import type { WorkingCopies } from '../logs/workingCopies';
import type { Profile } from '../people/profile';
import { formToSend } from './formToSend';
import type { OutboxQueue } from './outboxQueue';
import { goesOnce, resendableFiles } from './waitingEmails';

type Needs = { copies: WorkingCopies; queue: OutboxQueue; serverCopies: ServerCopies; profile: Profile };

export function emailRequest(needs: Needs, item: EmailItem): EmailRequest {
  const { id, logId, options, named } = item;
  const form = formToSend(needs.copies, item);
  const draft = form && { ...draftLogOf(form, { id: logId, revision: item.revision }), ...item.filer };
  const { companyName } = needs.profile.state.getState().unsent;
  const resendable = named && resendableFiles(needs, logId);
  return { id, logId, ...options, ...named, once: goesOnce(item), companyName, resendable, draft };
}
