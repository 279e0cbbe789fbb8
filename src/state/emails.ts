import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { without } from '../rules/email/recipientChanges';
import { attachmentsOf } from '../rules/log/dailyLog';
import { isAlert } from '../services/store/outbox/receipts';
import { useWholeAccount } from './account';
import { useOutboxItems, useReceipts, type Receipt } from './outbox';

/** Emails that may not have reached everyone, until the user dismisses them. Newest first. */
export function useEmailAlerts(): Receipt[] {
  return useStore(
    useWholeAccount().receipts.state,
    useShallow((receipts) => receipts.filter(isAlert)),
  );
}

/** Whom this phone has lately sent that revision, or is about to. */
export function useEmailedTo(logId: string, revision: number): string[] {
  const waiting = useOutboxItems().flatMap((item) => {
    const isOfLog = item.kind === 'email' && item.logId === logId && !item.draft && !item.failure;
    return isOfLog && (item.named?.revision ?? revision) === revision ? item.options.recipients : [];
  });
  const sent = useReceipts()
    .filter((receipt) => receipt.logId === logId && receipt.revision === revision && receipt.delivery === 'smtp')
    .flatMap(({ recipients = [], rejected = [], unconfirmed = [] }) =>
      without(recipients, [...rejected, ...unconfirmed]),
    );
  return [...waiting, ...sent];
}

export function useIsInWaitingEmail(attachmentId: string): boolean {
  return useStore(useWholeAccount().queue.state, (items) =>
    items.some(
      (item) => item.kind === 'email' && item.draft && attachmentsOf(item.draft).some(({ id }) => id === attachmentId),
    ),
  );
}
