import type { ReactElement } from 'react';

import { Button } from '../../../../components/Button';
import { ButtonRow } from '../../../../components/ButtonRow';
import { EmptyState } from '../../../../components/EmptyState';
import { SectionTitle } from '../../../../components/SectionTitle';
import { blankIssue } from '../../../../rules/form/logForm';
import { systemClock } from '../../../../services/clock';
import { useAccount } from '../../../../state/account';
import { useCapture } from '../../media/useCapture';
import { useEditor } from '../editorContext';
import { RowList } from '../RowList';
import { useAddRow } from '../useAddRow';
import { EarlierIssues } from './EarlierIssues';
import { IssueCard } from './IssueCard';

export function IssuesSection(): ReactElement {
  return (
    <RowList
      section="issues"
      RowCard={IssueCard}
      above={
        <>
          <EarlierIssues />
          <SectionTitle title="Issues & violations" />
        </>
      }
      empty={
        <EmptyState
          icon="warning-outline"
          title="Nothing to report yet"
          hint="Record an obstacle, a safety violation or an equipment fault, with photos, video or audio."
        />
      }
      below={<NewIssueButtons />}
    />
  );
}

function NewIssueButtons(): ReactElement {
  const { newId } = useAccount();
  const { logId, goTo } = useEditor();
  const { startIssueFromPhoto, busyWith } = useCapture(logId);
  const add = useAddRow('issues', 'title');

  async function fromPhoto(): Promise<void> {
    const rowId = await startIssueFromPhoto();
    if (rowId) goTo({ section: 'issues', rowId, field: 'title' });
  }

  return (
    <ButtonRow>
      <Button
        variant="dashed"
        icon="add"
        label="Add issue"
        onPress={() => add(blankIssue(newId(), systemClock.now()))}
      />
      <Button
        variant="dashed"
        icon="camera-outline"
        label="Start from photo"
        busy={busyWith !== undefined}
        onPress={() => void fromPhoto()}
      />
    </ButtonRow>
  );
}
