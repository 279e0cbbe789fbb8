import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { closeUnlessEdited } from '../../components/overlay/closeUnlessEdited';
import { askToConfirm } from '../../components/overlay/dialogs';
import { showFailure } from '../../components/overlay/toasts';
import { useUser } from '../../state/account';
import { useOutboxItems } from '../../state/outbox';
import { signOut } from '../../state/session';
import { plural } from '../../utils/plural';

export function SignOutCard({ hasUnsavedEdits }: { hasUnsavedEdits: boolean }): ReactElement {
  const { email } = useUser();
  const unsent = useOutboxItems().length;

  async function signOutIfSure(): Promise<void> {
    const question =
      unsent > 0
        ? {
            title: `${plural(unsent, 'item has', 'items have')} not gone yet`,
            message: `Unsent work stays on this phone, and goes only when you sign in here again as ${email}.`,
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
