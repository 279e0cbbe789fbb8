import type { ReactElement } from 'react';

import { Initials } from '../components/Initials';
import { Page, type PageProps } from '../components/Page';
import { useUser } from '../state/account';
import { SyncStrip } from './outbox/SyncStrip';

/** The frame that the four tabs share: the sync strip, and whose account this is. */
export function TabPage(page: PageProps): ReactElement {
  const [mailbox = ''] = useUser().email.split('@');
  return <Page aboveTabs strip={<SyncStrip />} leading={<Initials onBand name={mailbox} />} {...page} />;
}
