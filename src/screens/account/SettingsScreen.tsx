import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { closeUnlessEdited } from '../../components/overlay/closeUnlessEdited';
import { showFailure, showToast } from '../../components/overlay/toasts';
import { Page } from '../../components/Page';
import { Pills } from '../../components/Pills';
import { RecipientsField } from '../../components/RecipientsField';
import { SectionTitle } from '../../components/SectionTitle';
import { TextField } from '../../components/TextField';
import { userChangesSchema } from '../../rules/account/user';
import { changesBetween } from '../../rules/email/recipientChanges';
import { readRecipients, type RecipientEntry } from '../../rules/email/recipientEntry';
import { readWith } from '../../rules/form/formRows';
import { filerSchema } from '../../rules/log/dailyLog';
import { UNIT_NAMES, UNITS, type Unit } from '../../rules/log/vocabulary';
import { tidyName } from '../../rules/values/names';
import { useAccount, usePreferences, useUser } from '../../state/account';
import { PasswordSheet } from './PasswordSheet';
import { SignOutCard } from './SignOutCard';
import { StorageCard } from './StorageCard';

/** Only what was touched is saved, so that another phone's changes to the rest stand. */
type Edits = {
  filedBy?: string;
  companyName?: string;
  defaultUnit?: Unit;
  recipients?: RecipientEntry & { before: string[] };
};

export function SettingsScreen(): ReactElement {
  const navigation = useNavigation();
  const { profile } = useAccount();
  const user = useUser();
  const { filedBy = '' } = usePreferences();
  const [edits, setEdits] = useState<Edits>();
  const [tried, setTried] = useState(false);
  const [changingPassword, setChangingPassword] = useState(false);
  const edit = (change: Edits): void => setEdits({ ...edits, ...change });
  usePreventRemove(edits !== undefined, ({ data }) => closeUnlessEdited(true, () => navigation.dispatch(data.action)));

  const recipients = edits?.recipients && readRecipients(edits.recipients);
  const before = edits?.recipients?.before ?? user.defaultRecipients;
  const { entry, errors } = readWith(userChangesSchema, {
    ...(edits?.companyName !== undefined && { companyName: tidyName(edits.companyName) }),
    ...(edits?.defaultUnit && { defaultUnit: edits.defaultUnit }),
    ...(recipients?.value && { recipientChanges: changesBetween(before, recipients.value) }),
  });
  const filer = readWith(filerSchema, { filedBy: tidyName(edits?.filedBy ?? filedBy) });

  async function save(): Promise<void> {
    setTried(true);
    if (!entry || !filer.entry || recipients?.error) {
      return showToast('Not saved. Check the field marked in red.', { tone: 'danger' });
    }
    await profile.prefer(filer.entry);
    await profile.change(entry);
    setEdits(undefined);
    setTried(false);
    showToast('Settings saved');
  }

  return (
    <Page
      title="Settings"
      onBack={() => navigation.goBack()}
      footer={edits && <Button label="Save" onPress={() => void save().catch(showFailure)} />}
    >
      <SectionTitle title="Logs and reports" />
      <Card>
        <TextField
          label="Your name"
          hint="Reports say that you filed the logs submitted on this phone."
          autoCapitalize="words"
          value={edits?.filedBy ?? filedBy}
          onChangeText={(name) => edit({ filedBy: name })}
          error={filer.errors.filedBy}
        />
        <TextField
          label="Company name"
          hint="Heads every report."
          autoCapitalize="words"
          value={edits?.companyName ?? user.companyName}
          onChangeText={(companyName) => edit({ companyName })}
          error={errors.companyName}
        />
        <RecipientsField
          label="Default recipients"
          value={edits?.recipients ?? { addresses: user.defaultRecipients, typed: '' }}
          onChange={(typed) => edit({ recipients: { ...typed, before } })}
          error={tried ? recipients?.error : undefined}
        />
        <Pills
          label="Default unit"
          choices={UNITS}
          names={UNIT_NAMES}
          value={edits?.defaultUnit ?? user.defaultUnit}
          onChange={(defaultUnit) => edit({ defaultUnit })}
        />
      </Card>
      <SectionTitle title="Storage" />
      <StorageCard />
      <SectionTitle title="Account" />
      <Button
        label="Change password"
        icon="key-outline"
        variant="secondary"
        onPress={() => setChangingPassword(true)}
      />
      <SignOutCard hasUnsavedEdits={edits !== undefined} />
      {changingPassword && <PasswordSheet onClose={() => setChangingPassword(false)} />}
    </Page>
  );
}
