import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useRef, type ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { askToConfirm } from '../../../components/overlay/dialogs';
import { showFailure } from '../../../components/overlay/toasts';
import { holdsNothing } from '../../../rules/form/formFigures';
import { useAccount } from '../../../state/account';
import { isFirstDraft, useLogSummaries, useLogSummary, type LogSummary } from '../../../state/logs';
import { dayAndShift, siteName } from '../logNames';
import { useEditor, useForm, useView } from './editorContext';
import { TwinDraftNotice } from './TwinDraftNotice';

// Lets a tap on another shift or day, which is what took the cursor out of the site, land first.
const PROMPT_DELAY_MS = 400;

/** The other log of this site, date and shift. */
export function useDuplicate(): LogSummary | undefined {
  const { logList } = useAccount();
  const { logId } = useEditor();
  useLogSummaries();
  return useForm((form) => logList.duplicateOf(logId, form));
}

function describe(log: LogSummary): string {
  return `There is already a log for ${siteName(log)}, ${dayAndShift(log)}.`;
}

/** Swaps to the other log. This one stays as a draft, unless it is no more than the site, date and shift. */
function useOpenInstead(): { keepsThisOne: () => boolean; open: (existing: LogSummary) => void } {
  const navigation = useNavigation();
  const { logs } = useAccount();
  const editor = useEditor();
  const summary = useLogSummary(editor.logId);
  const keepsThisOne = (): boolean => {
    const form = editor.form();
    return !form || !holdsNothing(form) || !isFirstDraft(summary);
  };
  return {
    keepsThisOne,
    open(existing) {
      if (!keepsThisOne()) logs.remove(editor.logId).catch(showFailure);
      navigation.dispatch(StackActions.replace('LogEditor', { logId: existing.id }));
    },
  };
}

/** Asks, once, when a change of site, date or shift has made this log a duplicate. */
export function useDuplicatePrompt(): void {
  const existing = useDuplicate();
  const typingSite = useView((view) => view.typingSite);
  const { keepsThisOne, open } = useOpenInstead();
  const askedAbout = useRef(existing?.id);

  useEffect(() => {
    if (!existing) askedAbout.current = undefined;
    if (!existing || typingSite || askedAbout.current === existing.id) return;
    const timer = setTimeout(() => {
      askedAbout.current = existing.id;
      void askToConfirm({
        title: 'Open existing log?',
        message: describe(existing) + (keepsThisOne() ? ' What you wrote here is kept as a draft.' : ''),
        confirmLabel: 'Open existing log',
        cancelLabel: 'Keep editing',
      }).then((confirmed) => confirmed && open(existing));
    }, PROMPT_DELAY_MS);
    return () => clearTimeout(timer);
  });
}

export function DuplicateNotice({ existing }: { existing: LogSummary }): ReactElement {
  const { open } = useOpenInstead();
  const summary = useLogSummary(useEditor().logId);
  const isNew = !summary || isFirstDraft(summary);
  const openButton = <Button variant="secondary" label="Open existing log" onPress={() => open(existing)} />;
  if (isFirstDraft(existing)) return <TwinDraftNotice twin={existing}>{isNew && openButton}</TwinDraftNotice>;

  const advice = isNew
    ? 'Open it to move in what you wrote here, or change this one’s site, date or shift.'
    : 'To submit this one, change its site, date or shift.';
  return (
    <Notice tone="warning" title="Open existing log?" message={`${describe(existing)} ${advice}`}>
      {openButton}
    </Notice>
  );
}
