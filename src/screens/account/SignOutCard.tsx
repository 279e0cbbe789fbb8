import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { closeUnlessEdited } from '../../components/overlay/closeUnlessEdited';
import { askToConfirm } from '../../components/overlay/dialogs';
import { showFailure } from '../../components/overlay/toasts';
import { useUser } from '../../state/account';
import { useUnsentWork } from '../../state/outbox';
import { signOut } from '../../state/session';
import { notGoneYet } from '../outbox/outboxWords';

export function SignOutCard({ hasUnsavedEdits }: { hasUnsavedEdits: boolean }): ReactElement {
  const { email } = useUser();
  const { all, changes } = useUnsentWork();
  const unsent = notGoneYet(all, changes);
  const alsoChanges = all.count > 0 && changes ? `Nor have ${changes}. ` : '';

  async function signOutIfSure(): Promise<void> {
    const question = unsent
      ? {
          title: unsent,
          message: `${alsoChanges}Unsent work stays on this phone, and goes only when you sign in here again as ${email}.`,
          confirmLabel: 'Sign out anyway',
        }
      : {
          title: 'Sign out?',
          message: 'Your logs stay on this phone. You will need a connection to sign in again.',
          confirmLabel: 'Sign out',
        };
    if (await askToConfirm({ ...question, cancelLabel: 'Stay signed in', danger: true })) await signOut();
  }

  return (
    <Card>
      <ListRow title="Signed in" detail={email} leading={<IconTile icon="person-outline" />} />
      <Button
        label="Sign out"
        icon="log-out-outline"
        variant="danger"
        onPress={() => closeUnlessEdited(hasUnsavedEdits, () => void signOutIfSure().catch(showFailure))}
      />
    </Card>
  );
}
