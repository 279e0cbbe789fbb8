import { useFocusEffect, useNavigation } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { memo, useCallback, useEffect, useMemo, useState, type ReactElement } from 'react';

import { EmptyState } from '../../../components/EmptyState';
import { showFailure } from '../../../components/overlay/toasts';
import { Page } from '../../../components/Page';
import { tidyName } from '../../../rules/values/names';
import { useAccount } from '../../../state/account';
import { useLogSummary, useOpenLog } from '../../../state/logs';
import type { StackParams } from '../../../types/routes';
import { SyncStrip } from '../../outbox/SyncStrip';
import { dayAndShift } from '../logNames';
import { CrewSection } from './crew/CrewSection';
import { DetailsSection } from './details/DetailsSection';
import { useDuplicatePrompt } from './duplicates';
import { EditorActions } from './EditorActions';
import { createEditor, EditorContext, useEditor, useForm, useView } from './editorContext';
import { IssuesSection } from './issues/IssuesSection';
import { LogStanding } from './LogStanding';
import { MineralsSection } from './minerals/MineralsSection';
import { SaveFailure } from './SaveFailure';
import { SectionTabs } from './SectionTabs';
import { withdrawUndo } from './undo';

const SECTIONS = {
  details: memo(DetailsSection),
  crew: memo(CrewSection),
  minerals: memo(MineralsSection),
  issues: memo(IssuesSection),
};

const TITLE_LENGTH = 30;

/** The header never scrolls away, so a long site is shortened there. */
function titleOf(site: string): string {
  const letters = [...tidyName(site)];
  return letters.length > TITLE_LENGTH ? `${letters.slice(0, TITLE_LENGTH).join('')}…` : letters.join('') || 'New log';
}

export function LogEditorScreen({ navigation, route }: NativeStackScreenProps<StackParams, 'LogEditor'>): ReactElement {
  const { logId, section = 'details' } = route.params;
  const account = useAccount();
  const editor = useMemo(() => createEditor(account, logId, section), [account, logId, section]);
  const state = useOpenLog(logId, showFailure);

  if (state !== 'open') {
    return (
      <Page title="Daily log" onBack={navigation.goBack}>
        {state === 'gone' && (
          <EmptyState
            icon="document-outline"
            title="This log cannot be opened"
            hint="It was deleted, or its record on this phone is damaged. Go back to see your other logs."
          />
        )}
      </Page>
    );
  }
  return (
    <EditorContext.Provider key={logId} value={editor}>
      <EditorPage />
    </EditorContext.Provider>
  );
}

function EditorPage(): ReactElement {
  const navigation = useNavigation();
  const summary = useLogSummary(useEditor().logId);
  // As it was on opening, so that the page does not jump at the first keystroke.
  const [wasQueued] = useState(summary?.status === 'queued');
  const when = useForm(dayAndShift);
  const section = useView((view) => view.section);
  const Section = SECTIONS[section];
  useFocusEffect(useCallback(() => withdrawUndo, []));
  useEffect(() => withdrawUndo, [section]);
  useDuplicatePrompt();
  return (
    <Page
      list
      title={titleOf(summary?.site ?? '')}
      strip={wasQueued && <SyncStrip />}
      subtitle={when}
      onBack={navigation.goBack}
      actions={<LogStanding status={summary?.status ?? 'draft'} revision={summary?.revision ?? 1} />}
      pinned={
        <>
          <SectionTabs />
          <SaveFailure />
        </>
      }
      footer={<EditorActions />}
    >
      <Section />
    </Page>
  );
}
