import { useState, type ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { closeUnlessEdited } from '../../../components/overlay/closeUnlessEdited';
import { showFailure, showToast } from '../../../components/overlay/toasts';
import { RecipientsField } from '../../../components/RecipientsField';
import { Sheet } from '../../../components/Sheet';
import { SwitchRow } from '../../../components/SwitchRow';
import type { LogLabel } from '../../../outbox/items';
import type { EmailOptions } from '../../../rules/email/email';
import { changesBetween, without, withRecipientChanges } from '../../../rules/email/recipientChanges';
import { readRecipients, type RecipientEntry } from '../../../rules/email/recipientEntry';
import { remembering } from '../../../rules/email/rememberedRecipients';
import { useAccount, useUser } from '../../../state/account';
import { useOneAtATime } from '../../logs/editor/useOneAtATime';
import { dayAndShift, siteName } from '../../logs/logNames';

/** `options.recipients` are those who may not have it, and `reached` the rest. */
export type MissedEmail = {
  logId: string;
  label: LogLabel;
  options: EmailOptions;
  reached?: string[];
  wasDraft: boolean;
};

type Props = { email: MissedEmail; onQueued: () => Promise<void>; onClose: () => void };

/** Mends the addresses of an email that did not reach them, and sends it to those alone. */
export function ResendSheet({ email, onQueued, onClose }: Props): ReactElement {
  const { logId, label, options, reached = [], wasDraft } = email;
  const { logs, profile } = useAccount();
  const { defaultRecipients } = useUser();
  // As text and not as chips, so that one wrong letter can be put right.
  const [prefilled] = useState<RecipientEntry>({ addresses: [], typed: options.recipients.join(' ') });
  const [to, setTo] = useState(prefilled);
  const [mendsDefaults, setMendsDefaults] = useState(true);
  const [tried, setTried] = useState(false);

  const { value: recipients = [], error: problem } = readRecipients(to);
  const changes = changesBetween(options.recipients, recipients);
  const replacesDefault =
    recipients.length > 0 && changes.removed.some((address) => defaultRecipients.includes(address));

  async function tidyUp(): Promise<void> {
    await onQueued();
    await profile.prefer(remembering(profile.preferences(), [...without(reached, recipients), ...recipients]));
    if (replacesDefault && mendsDefaults) await profile.change({ recipientChanges: changes });
  }

  const { run, busy, error } = useOneAtATime(async () => {
    setTried(true);
    if (recipients.length === 0) return;
    await logs.email(logId, { ...options, recipients }, { asSubmitted: !wasDraft, firstLabel: label });
    onClose();
    showToast('Email queued. It sends when there is a connection.');
    await tidyUp().catch(showFailure);
  });

  return (
    <Sheet
      title="Send it again"
      subtitle={`${siteName(label)} · ${dayAndShift(label)}`}
      onClose={() => closeUnlessEdited(to !== prefilled, onClose)}
      footer={
        <>
          {error && <Notice tone="danger" title="Not queued" message={error} />}
          <Button icon="mail" label="Send email" busy={busy} onPress={run} />
        </>
      }
    >
      <RecipientsField
        label="Recipients"
        hint="It goes to nobody else."
        value={to}
        onChange={setTo}
        error={tried && recipients.length === 0 ? (problem ?? 'Add at least one recipient') : undefined}
      />
      {replacesDefault && (
        <SwitchRow
          label="Mend the default recipients too"
          hint={`Later logs then go to ${withRecipientChanges(defaultRecipients, changes).join(', ')}.`}
          value={mendsDefaults}
          onChange={setMendsDefaults}
        />
      )}
    </Sheet>
  );
}
