import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { TextField, type TextFieldProps } from '../../../../components/TextField';
import { logDetailsSchema } from '../../../../rules/log/dailyLog';
import { tidyName } from '../../../../rules/values/names';
import type { LogSummary } from '../../../../state/logs';
import { useEditor, useForm } from '../editorContext';
import { NameField } from '../NameField';
import { usePatientErrors } from '../usePatientErrors';
import { useWantedField } from '../useWantedField';

type TextDetail = 'site' | 'conditions' | 'notes';
type Binding = Pick<TextFieldProps, 'error' | 'ref'> & { value: string; onChangeText: (text: string) => void };

const siteOf = (log: LogSummary): string => log.site;

function useDetail(field: TextDetail): Binding {
  const { edit } = useEditor();
  const value = useForm((form) => form[field]) ?? '';
  const { error } = logDetailsSchema.shape[field].safeParse(field === 'site' ? tidyName(value) : value.trim());
  const { shown } = usePatientErrors({ [field]: value }, { [field]: error?.issues[0]?.message });
  return {
    ref: useWantedField(field),
    value,
    error: shown[field],
    onChangeText: (text) => edit((form) => ({ ...form, [field]: text })),
  };
}

export function SiteField(): ReactElement {
  const { view } = useEditor();
  const { onChangeText, ...site } = useDetail('site');
  const stopTyping = (): void => view.setState({ typingSite: false });
  return (
    <NameField
      {...site}
      label="Site"
      placeholder="Name of the pit, level or decline"
      autoCapitalize="words"
      namesIn={siteOf}
      onChangeText={(text) => {
        view.setState({ typingSite: true });
        onChangeText(text);
      }}
      onBlur={stopTyping}
      onSuggestionTaken={() => {
        stopTyping();
        Keyboard.dismiss();
      }}
    />
  );
}

export function FreeTextField({ field, ...look }: TextFieldProps & { field: TextDetail }): ReactElement {
  return <TextField multiline {...look} {...useDetail(field)} />;
}
