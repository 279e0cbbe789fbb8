import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { showFailure } from '../../../components/overlay/toasts';
import { Row } from '../../../components/Row';
import { defaultSubject } from '../../../rules/email/email';
import { without } from '../../../rules/email/recipientChanges';
import { useAccount } from '../../../state/account';
import { useEmailAlerts } from '../../../state/emails';
import { useLogSummary } from '../../../state/logs';
import type { Receipt } from '../../../state/outbox';
import { plural } from '../../../utils/plural';
import { dayAndShift, siteName } from '../../logs/logNames';
import { missedRecipients } from '../outboxWords';
import { ResendSheet } from './ResendSheet';

function EmailAlert({ receipt, othersCount }: { receipt: Receipt; othersCount: number }): ReactElement {
  const { itemId, logId, label, revision, rejected = [], unconfirmed = [] } = receipt;
  const { subject = defaultSubject(label), attachFiles = true } = receipt;
  const { receipts } = useAccount();
  const isOnPhone = useLogSummary(logId) !== undefined;
  const [isResending, setResending] = useState(false);
  const recipients = [...rejected, ...unconfirmed];
  const reached = without(receipt.recipients ?? [], recipients);
  const dismiss = (): Promise<void> => receipts.dismiss(itemId);

  const message = [
    `${siteName(label)} · ${dayAndShift(label)}.`,
    missedRecipients(receipt),
    othersCount > 0 && `${plural(othersCount, 'more email needs', 'more emails need')} a look after this one.`,
  ];
  return (
    <Notice
      tone="danger"
      title={rejected.length > 0 ? 'An email did not reach everyone' : 'An email may not have arrived'}
      message={message.filter(Boolean).join(' ')}
    >
      <Row wrap>
        {isOnPhone && (
          <Button
            label={rejected.length > 0 ? 'Mend address' : 'Send again'}
            style={styles.action}
            onPress={() => setResending(true)}
          />
        )}
        <Button
          label="Dismiss"
          variant="secondary"
          style={styles.action}
          onPress={() => void dismiss().catch(showFailure)}
        />
      </Row>
      {isResending && (
        <ResendSheet
          email={{
            logId,
            label,
            options: { recipients, subject, attachFiles },
            reached,
            wasDraft: revision === undefined,
          }}
          onQueued={dismiss}
          onClose={() => setResending(false)}
        />
      )}
    </Notice>
  );
}

/** One at a time, oldest first, since one wrong default address makes an alert for every log. */
export function EmailAlerts(): ReactElement | null {
  const alerts = useEmailAlerts();
  const oldest = alerts.at(-1);
  return oldest ? <EmailAlert key={oldest.itemId} receipt={oldest} othersCount={alerts.length - 1} /> : null;
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
