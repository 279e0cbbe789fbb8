import { useState, type ReactElement } from 'react';

import { Button } from '../../../../components/Button';
import { FieldError } from '../../../../components/FieldError';
import { closeUnlessEdited } from '../../../../components/overlay/closeUnlessEdited';
import { Sheet } from '../../../../components/Sheet';
import { Text } from '../../../../components/Text';
import {
  restoreTimes,
  setTimesForAll,
  singleShiftRows,
  timesKey,
  usualTimes,
} from '../../../../rules/form/crewEditing';
import { readCrewRow } from '../../../../rules/form/formRows';
import { formatHours, workedHours } from '../../../../rules/log/hours';
import { plural } from '../../../../utils/plural';
import { useEditor, useForm } from '../editorContext';
import { offerUndo } from '../undo';
import { usePatientErrors } from '../usePatientErrors';
import { TimesFields } from './TimesFields';

const EVERYONE = { id: 'everyone', name: 'everyone' };

export function SetTimesSheet({ onClose }: { onClose: () => void }): ReactElement {
  const editor = useEditor();
  const crew = useForm((form) => form.crew) ?? [];
  const [offered] = useState(() => usualTimes(crew));
  const [times, setTimes] = useState(offered);
  const [tried, setTried] = useState(false);
  const { entry, errors } = crew[0] ? readCrewRow({ ...crew[0], ...times }) : { entry: undefined, errors: {} };
  const patient = usePatientErrors(times, errors);
  const shown = tried ? errors : patient.shown;
  const changing = singleShiftRows(crew).length;
  const people = plural(changing, 'person', 'people');

  function apply(): void {
    if (!entry) return setTried(true);
    editor.edit((form) => ({ ...form, crew: setTimesForAll(form.crew, times) }));
    editor.view.setState({ openCrewRowId: undefined });
    onClose();
    offerUndo(editor, `Times set for ${people}`, (form) => ({ ...form, crew: restoreTimes(form.crew, crew) }));
  }

  return (
    <Sheet
      title="Set times for all"
      subtitle={changing < crew.length ? 'Split shifts keep their own times.' : undefined}
      onClose={() => closeUnlessEdited(timesKey(times) !== timesKey(offered), onClose)}
      footer={<Button label={`Set for ${people}`} onPress={apply} />}
    >
      <TimesFields
        owner={EVERYONE}
        times={times}
        errors={shown}
        onChange={(changes) => {
          setTried(false);
          setTimes((before) => ({ ...before, ...changes }));
        }}
        onLeave={patient.settle}
      />
      <FieldError message={shown.hours} />
      <Text variant="strong" ink={entry ? 'accent' : 'secondary'}>
        {entry ? `${formatHours(workedHours(entry))} hours each` : 'Type 630 for 06:30, or 2200 for 22:00.'}
      </Text>
    </Sheet>
  );
}
