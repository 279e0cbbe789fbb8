import { useEffect, useState, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { askToConfirm } from '../../components/overlay/dialogs';
import { showFailure, showToast } from '../../components/overlay/toasts';
import type { SpaceUsed } from '../../services/account/mediaUpkeep';
import { useAccount } from '../../state/account';
import { useReceipts } from '../../state/outbox';
import { formatBytes } from '../../utils/formatBytes';
import { plural } from '../../utils/plural';

export function StorageCard(): ReactElement {
  const { files } = useAccount();
  const receipts = useReceipts();
  const [space, setSpace] = useState<SpaceUsed>();
  // Each receipt may have made more media freeable.
  useEffect(() => void files.spaceUsed().then(setSpace, showFailure), [files, receipts]);
  const freeable = formatBytes(space?.freeableBytes ?? 0);

  async function free(): Promise<void> {
    const message =
      'Each file goes only once the server has confirmed that it has it, and then needs a connection to open. Nothing unsent is touched.';
    if (!(await askToConfirm({ title: `Free ${freeable}?`, message, confirmLabel: 'Free the space' }))) return;
    const { freedBytes, keptFiles } = await files.freeDelivered();
    setSpace(await files.spaceUsed());
    const freed = `${formatBytes(freedBytes)} freed`;
    if (keptFiles === 0) showToast(freed);
    else showToast(`${freed}. Kept ${plural(keptFiles, 'file')} that the server did not confirm.`, { tone: 'info' });
  }

  return (
    <Card>
      <ListRow
        title={space ? `${formatBytes(space.totalBytes)} of media on this phone` : 'Measuring…'}
        detail={space?.freeableBytes ? `The server already holds ${freeable} of it` : 'Photos, videos and recordings'}
        leading={<IconTile icon="images-outline" />}
      />
      {space?.freeableBytes ? (
        <Button
          label="Free media the server already holds"
          variant="secondary"
          onPress={() => void free().catch(showFailure)}
        />
      ) : null}
    </Card>
  );
}
