import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import type { OutboxEntry } from '../../outbox/outboxEntries';
import { emailsAsDraft, useLogSummary } from '../../state/logs';
import { formatWait } from './outboxWords';

/** What the office has of a log that a file holds back, and what that file needs. Usually nothing. */
export function HeldLog({ entry: { item, toFollow, slowFile, offersEmail } }: { entry: OutboxEntry }): ReactElement {
  const navigation = useNavigation();
  // Email would send a draft begun since, and not this revision.
  const canEmail = !emailsAsDraft(useLogSummary(item.logId));
  return (
    <>
      {toFollow && <Notice tone={item.emailedAhead === 'smtp' ? 'success' : 'warning'} icon="mail" title={toFollow} />}
      {slowFile && (
        <Notice
          icon="speedometer-outline"
          message={`${slowFile.name} needs about ${formatWait(slowFile.needsMs)} of unbroken connection at this speed.`}
        />
      )}
      {offersEmail && canEmail && (
        <Notice
          tone="warning"
          message="The office has not been emailed this version. An email can go now, with the file to follow."
        >
          <Button
            label="Email the office now"
            icon="mail"
            onPress={() => navigation.navigate('LogEditor', { logId: item.logId, sheet: 'email' })}
          />
        </Notice>
      )}
    </>
  );
}
