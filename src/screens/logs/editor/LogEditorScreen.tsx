import { useNavigation } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { memo, useEffect, useMemo, type ReactElement } from 'react';

import { EmptyState } from '../../../components/EmptyState';
import { hideToast, showFailure, useToast } from '../../../components/overlay/toasts';
import { Page } from '../../../components/Page';
import { formatDay } from '../../../rules/calendar';
import { tidyName } from '../../../rules/names';
import { SHIFT_NAMES } from '../../../rules/vocabulary';
import { useAccount } from '../../../state/account';
import { useLogSummary, useOpenLog } from '../../../state/logs';
import type { StackParams } from '../../../types/routes';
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

const SECTIONS = {
  details: memo(DetailsSection),
  crew: memo(CrewSection),
  minerals: memo(MineralsSection),
  issues: memo(IssuesSection),
};

export function LogEditorScreen({ navigation, route }: NativeStackScreenProps<StackParams, 'LogEditor'>): ReactElement {
  const { logId, section = 'details' } = route.params;
  const account = useAccount();
  const editor = useMemo(() => createEditor(account, logId, section), [account, logId, section]);
  const state = useOpenLog(logId, showFailure);

  // An Undo cannot outlive the open log.
  useEffect(() => () => void (useToast.getState().current?.action && hideToast()), [logId]);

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
  const when = useForm((form) => `${formatDay(form.date)} · ${SHIFT_NAMES[form.shift]}`);
  const Section = SECTIONS[useView((view) => view.section)];
  useDuplicatePrompt();
  return (
    <Page
      list
      title={tidyName(summary?.site ?? '') || 'New log'}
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
