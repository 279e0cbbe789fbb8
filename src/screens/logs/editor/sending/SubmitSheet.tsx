import type { ReactElement } from 'react';

import { Button } from '../../../../components/Button';
import { Notice } from '../../../../components/Notice';
import { Sheet } from '../../../../components/Sheet';
import { Text } from '../../../../components/Text';
import { useNow } from '../../../../components/useNow';
import { reviewForm } from '../../../../rules/form/formReview';
import { placeProblems } from '../../../../rules/form/problemPlaces';
import { useAccount, useUsage } from '../../../../state/account';
import { useAwaitsMedia } from '../../../../state/capture';
import { blocksSubmit } from '../../../../state/logs';
import { dayAndShift, siteName } from '../../logNames';
import { WaitingVideos } from '../../media/WaitingVideos';
import { StartedYesterday, useIsYetToBegin, YetToBegin } from '../dateQuestions';
import { DuplicateNotice, useDuplicate } from '../duplicates';
import { useEditor, useForm, type Place } from '../editorContext';
import { OpenIssuesNotice } from '../issues/OpenIssuesNotice';
import { LogFigures } from '../LogFigures';
import { Blockers } from './Blockers';
import { CrewWarnings } from './CrewWarnings';
import { EmailOnSubmit } from './EmailOnSubmit';
import { MineralTotals } from './MineralTotals';
import { useSubmit } from './useSubmit';

export function SubmitSheet({ onClose }: { onClose: () => void }): ReactElement | null {
  const { logId, view, goTo } = useEditor();
  const { logList } = useAccount();
  const form = useForm((whole) => whole);
  const duplicate = useDuplicate();
  const { used, limit, subscribed } = useUsage(useNow(60_000));
  const { submit, busy, error } = useSubmit(onClose);
  const isYetToBegin = useIsYetToBegin();
  const awaitsMedia = useAwaitsMedia(logId);
  if (!form) return null;

  const problems = placeProblems(form, reviewForm(logList.withOpenIssues(logId, form)).problems);
  const isBlocked = problems.length > 0 || (duplicate !== undefined && blocksSubmit(duplicate, logList.summary(logId)));

  function leaveFor(place?: Place): void {
    if (problems.length > 0) view.setState({ reviewed: true });
    onClose();
    if (place) goTo(place);
  }

  return (
    <Sheet
      title="Submit this log"
      subtitle={`${siteName(form)} · ${dayAndShift(form)}`}
      onClose={() => leaveFor()}
      footer={
        <>
          {error && <Notice tone="danger" title="Not submitted" message={error} />}
          <Button
            icon="paper-plane"
            label="Submit"
            disabled={isBlocked || isYetToBegin || awaitsMedia}
            busy={busy}
            onPress={submit}
          />
        </>
      }
    >
      <WaitingVideos logId={logId} />
      {isYetToBegin && <YetToBegin form={form} onChangeDate={() => leaveFor({ section: 'details' })} />}
      <LogFigures />
      <Blockers problems={problems} onJump={leaveFor} />
      {duplicate && <DuplicateNotice existing={duplicate} />}
      {!isYetToBegin && <StartedYesterday />}
      {!isBlocked && (
        <>
          <CrewWarnings form={form} />
          <MineralTotals form={form} />
          <OpenIssuesNotice onReview={() => leaveFor({ section: 'issues' })} />
          <EmailOnSubmit onLeave={onClose} />
          <Text variant="detail" ink="secondary">
            {!subscribed && used >= limit
              ? `You have used this month’s ${limit} free submissions. Submit opens Plans, and the draft is kept.`
              : 'No signal is needed now. The log waits on this phone and sends when the app has a connection.'}
          </Text>
        </>
      )}
    </Sheet>
  );
}
