import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';

import { Button } from '../../../../components/Button';
import { ButtonRow } from '../../../../components/ButtonRow';
import { EmptyState } from '../../../../components/EmptyState';
import type { CrewRow, LogForm } from '../../../../rules/form/logForm';
import { useEditor, useForm } from '../editorContext';
import { useCrewChanges } from '../precedents';
import { RowList } from '../RowList';
import { withdrawUndo } from '../undo';
import { CrewCard, ExtraPeople } from './CrewCard';
import { SetTimesSheet } from './SetTimesSheet';

const untimedRows = (form: LogForm): CrewRow[] => form.crew.filter((row) => row.start === '' && row.end === '');

export function CrewSection(): ReactElement {
  return (
    <ExtraPeople.Provider value={useCrewChanges().extra}>
      <RowList
        section="crew"
        RowCard={CrewCard}
        above={<CrewButtons />}
        empty={
          <EmptyState
            icon="people-outline"
            title="No crew yet"
            hint="Add who worked this shift, then set their times."
          />
        }
      />
    </ExtraPeople.Provider>
  );
}

function CrewButtons(): ReactElement {
  const navigation = useNavigation();
  const { logId, goTo, view } = useEditor();
  const [settingTimes, setSettingTimes] = useState(false);
  const rowCount = useForm((form) => form.crew.length) ?? 0;
  const manyLackTimes = useForm((form) => untimedRows(form).length > 1);
  const loneUntimedId = useForm((form) => (manyLackTimes ? undefined : untimedRows(form)[0]?.id));

  // One row without times opens by itself. For more, "Set times for all" is the quicker way.
  useEffect(() => {
    if (loneUntimedId && !view.getState().wantedRowId) goTo({ section: 'crew', rowId: loneUntimedId });
    // Only as rows come and go, never while another row is being typed in.
    // eslint-disable-next-line react-hooks/exhaustive-deps
  }, [rowCount]);

  return (
    <>
      <ButtonRow>
        <Button
          variant={rowCount === 0 ? 'primary' : 'secondary'}
          icon="person-add-outline"
          label="Add from roster"
          onPress={() => navigation.navigate('EmployeePicker', { logId })}
        />
        {rowCount > 1 && (
          <Button
            variant={manyLackTimes ? 'primary' : 'secondary'}
            icon="time-outline"
            label="Set times for all"
            onPress={() => {
              withdrawUndo();
              setSettingTimes(true);
            }}
          />
        )}
      </ButtonRow>
      {settingTimes && <SetTimesSheet onClose={() => setSettingTimes(false)} />}
    </>
  );
}
