import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '../../../../components/Button';
import { showFailure } from '../../../../components/overlay/toasts';
import { SwitchRow } from '../../../../components/SwitchRow';
import { useAccount, usePreferences, useUser } from '../../../../state/account';

/** The remembered switch that emails the log in the same tap as Submit, or the way to set up who gets it. */
export function EmailOnSubmit({ onLeave }: { onLeave: () => void }): ReactElement {
  const navigation = useNavigation();
  const { profile } = useAccount();
  const { defaultRecipients } = useUser();
  const { emailOnSubmit } = usePreferences();

  if (defaultRecipients.length === 0) {
    return (
      <Button
        variant="secondary"
        icon="mail-outline"
        label="Set default recipients to email it too"
        onPress={() => {
          onLeave();
          navigation.navigate('Settings');
        }}
      />
    );
  }
  return (
    <SwitchRow
      label="Email the default recipients"
      hint={defaultRecipients.join(', ')}
      value={emailOnSubmit}
      onChange={(on) => void profile.prefer({ emailOnSubmit: on }).catch(showFailure)}
    />
  );
}
