import { useState, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { closeUnlessEdited } from '../../components/overlay/closeUnlessEdited';
import { showToast } from '../../components/overlay/toasts';
import { Sheet } from '../../components/Sheet';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { passwordChangeSchema } from '../../rules/account/password';
import { readWith } from '../../rules/form/formRows';
import { useReplacePassword } from '../../state/password';
import { useOneAtATime } from '../logs/editor/useOneAtATime';

const BLANK = { currentPassword: '', newPassword: '', repeated: '' };

/** Mount it while it is open. */
export function PasswordSheet({ onClose }: { onClose: () => void }): ReactElement {
  const replacePassword = useReplacePassword();
  const [typed, setTyped] = useState(BLANK);
  const [isShown, setShown] = useState(false);
  const [tried, setTried] = useState(false);
  const { entry, errors } = readWith(passwordChangeSchema, typed);
  if (typed.repeated !== typed.newPassword) errors.repeated = 'The two passwords differ.';

  const { run, busy, error } = useOneAtATime(async () => {
    setTried(true);
    if (!entry || errors.repeated) return;
    await replacePassword(entry);
    onClose();
    showToast('Password changed');
  });

  const field = (name: keyof typeof BLANK, label: string): ReactElement => (
    <TextField
      label={label}
      value={typed[name]}
      onChangeText={(text) => setTyped({ ...typed, [name]: text })}
      error={tried ? errors[name] : undefined}
      secureTextEntry={!isShown}
      autoComplete={name === 'currentPassword' ? 'current-password' : 'new-password'}
      autoCapitalize="none"
      autoCorrect={false}
    />
  );

  return (
    <Sheet
      title="Change password"
      onClose={() => closeUnlessEdited(typed !== BLANK, onClose)}
      footer={
        <>
          {error && <Notice tone="danger" message={error} />}
          <Button label="Change password" busy={busy} onPress={run} />
        </>
      }
    >
      {field('currentPassword', 'Current password')}
      {field('newPassword', 'New password')}
      {field('repeated', 'New password again')}
      <SwitchRow label="Show what I type" value={isShown} onChange={setShown} />
      <Text variant="detail" ink="secondary">
        Other phones on this account must sign in again before they can send. Their unsent logs are kept.
      </Text>
    </Sheet>
  );
}
