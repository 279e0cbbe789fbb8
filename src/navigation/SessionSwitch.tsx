import type { ReactElement } from 'react';

import { SignInScreen } from '../screens/signIn/SignInScreen';
import { StartingScreen } from '../screens/signIn/StartingScreen';
import { AccountContext } from '../state/account';
import { useSession } from '../state/session';
import { AccountStack } from './AccountStack';

export function SessionSwitch(): ReactElement {
  const session = useSession();
  switch (session.phase) {
    case 'starting':
      return <StartingScreen />;
    case 'blocked':
      return <StartingScreen obstacle={session.message} />;
    case 'signed-out':
      return <SignInScreen />;
    case 'signed-in':
      // Keyed, so that no screen of one account outlives it into the next.
      return (
        <AccountContext key={`${session.account.profile.user().id} ${session.serverUrl}`} value={session.account}>
          <AccountStack />
        </AccountContext>
      );
  }
}
