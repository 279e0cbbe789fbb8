import { useState, type ReactElement } from 'react';

import { Button } from '../../../components/Button';
import type { EmailItem } from '../../../outbox/items';
import { useAccount } from '../../../state/account';
import { ResendSheet } from './ResendSheet';

/** For a failed email: a new one takes its place. */
export function ChangeRecipientsButton({ item }: { item: EmailItem }): ReactElement {
  const { outbox } = useAccount();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button label="Change recipients" variant="secondary" onPress={() => setOpen(true)} />
      {isOpen && (
        <ResendSheet
          email={{ ...item, wasDraft: item.draft !== undefined }}
          onQueued={() => outbox.cancel(item.id)}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
