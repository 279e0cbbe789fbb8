import { useState, type ReactElement } from 'react';

import { Button } from '../../../../components/Button';
import { Notice } from '../../../../components/Notice';
import { closeUnlessEdited } from '../../../../components/overlay/closeUnlessEdited';
import { showFailure, showToast } from '../../../../components/overlay/toasts';
import { Pill } from '../../../../components/Pill';
import { RecipientsField } from '../../../../components/RecipientsField';
import { Row } from '../../../../components/Row';
import { Sheet } from '../../../../components/Sheet';
import { SwitchRow } from '../../../../components/SwitchRow';
import { TextField } from '../../../../components/TextField';
import { BLANK_LOG_MESSAGE, isBlankLog } from '../../../../rules/email/blankLog';
import { defaultSubject, emailOptionsSchema } from '../../../../rules/email/email';
import { readRecipients } from '../../../../rules/email/recipientEntry';
import { prefilledRecipients, remembering, suggestedRecipients } from '../../../../rules/email/rememberedRecipients';
import { draftLogOf } from '../../../../rules/form/formReview';
import { readWith } from '../../../../rules/form/formRows';
import { leftOutWarning } from '../../../../rules/report/notices';
import { LIMITS } from '../../../../rules/values/limits';
import { tidyName } from '../../../../rules/values/names';
import { useAccount, usePreferences, useUser } from '../../../../state/account';
import { useEmailedTo } from '../../../../state/emails';
import { emailsAsDraft, useLogSummary } from '../../../../state/logs';
import { useAwaitsMedia } from '../../../../state/capture';
import { WaitingVideos } from '../../media/WaitingVideos';
import { useEditor, useForm } from '../editorContext';
import { useOneAtATime } from '../useOneAtATime';

export function EmailSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { logs, profile } = useAccount();
  const { logId, form } = useEditor();
  const awaitsMedia = useAwaitsMedia(logId);
  const summary = useLogSummary(logId);
  const revision = summary?.revision ?? 1;
  const isDraft = emailsAsDraft(summary);
  const unfinishedRows = useForm((whole) => draftLogOf(whole, { id: logId, revision }).unfinishedRows);
  const isBlank = useForm((whole) => isBlankLog(draftLogOf(whole, { id: logId, revision })));
  const { defaultRecipients } = useUser();
  const remembered = usePreferences();
  const emailedTo = useEmailedTo(logId, revision);
  const [prefilled] = useState(() => ({
    to: { addresses: prefilledRecipients(defaultRecipients, remembered), typed: '' },
    subject: defaultSubject(form() ?? { site: '', date: '' }),
  }));
  const [to, setTo] = useState(prefilled.to);
  const [subject, setSubject] = useState(prefilled.subject);
  const [attachFiles, setAttachFiles] = useState(true);
  const [tried, setTried] = useState(false);

  const recipients = readRecipients(to);
  const { entry: options, errors } = readWith(emailOptionsSchema, {
    recipients: recipients.value,
    subject: tidyName(subject),
    attachFiles,
  });
  const suggestions = suggestedRecipients(defaultRecipients, remembered, to);
  const repeats = isDraft ? [] : to.addresses.filter((address) => emailedTo.includes(address));

  const { run, busy, error } = useOneAtATime(async () => {
    setTried(true);
    if (!options) return;
    await logs.email(logId, options);
    onClose();
    showToast('Email queued. It sends when there is a connection.');
    profile.prefer(remembering(profile.preferences(), options.recipients)).catch(showFailure);
  });

  return (
    <Sheet
      title="Email this log"
      onClose={() => closeUnlessEdited(to !== prefilled.to || subject !== prefilled.subject, onClose)}
      footer={
        <>
          {error && <Notice tone="danger" title="Not queued" message={error} />}
          <Button icon="mail" label="Send email" disabled={isBlank || awaitsMedia} busy={busy} onPress={run} />
        </>
      }
    >
      <WaitingVideos logId={logId} />
      {isBlank && <Notice tone="warning" message={BLANK_LOG_MESSAGE} />}
      {isDraft && !isBlank && (
        <Notice message="This version has not been submitted, so it goes marked DRAFT. Emailing does not submit it." />
      )}
      {unfinishedRows ? (
        <Notice tone="warning" message={`${leftOutWarning(unfinishedRows)} Tap Submit to see what is missing.`} />
      ) : null}
      {repeats.length > 0 && (
        <Notice message={`This version has gone, or is on its way, to ${repeats.join(', ')}. This sends it again.`} />
      )}
      <RecipientsField
        label="Recipients"
        value={to}
        onChange={setTo}
        error={tried ? (recipients.error ?? errors.recipients) : undefined}
      />
      {suggestions.length > 0 && (
        <Row wrap>
          {suggestions.map((address) => (
            <Pill
              key={address}
              icon="add"
              label={`Add ${address}`}
              onPress={() => setTo({ addresses: [...to.addresses, address], typed: '' })}
            />
          ))}
        </Row>
      )}
      <TextField label="Subject" value={subject} onChangeText={setSubject} error={tried ? errors.subject : undefined} />
      <SwitchRow
        label="Attach files"
        hint={`Adds the spreadsheet. The PDF always goes, with links to the media that last ${LIMITS.linkDays} days.`}
        value={attachFiles}
        onChange={setAttachFiles}
      />
    </Sheet>
  );
}
