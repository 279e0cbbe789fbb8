import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../../../components/Card';
import { PAGE_CONTENT } from '../../../../components/column';
import { DateField } from '../../../../components/DateField';
import { FormScroll } from '../../../../components/FormScroll';
import { Pills } from '../../../../components/Pills';
import { SHIFT_NAMES, SHIFTS } from '../../../../rules/log/vocabulary';
import { isFirstDraft, useLogSummary } from '../../../../state/logs';
import { SPACE } from '../../../../theme';
import { LogFailure } from '../../../outbox/LogFailure';
import { StartedYesterday } from '../dateQuestions';
import { DuplicateNotice, useDuplicate } from '../duplicates';
import { useEditor, useForm } from '../editorContext';
import { OpenIssuesNotice } from '../issues/OpenIssuesNotice';
import { LogFigures } from '../LogFigures';
import { usePatientErrors } from '../usePatientErrors';
import { DeleteLogButton } from './DeleteLogButton';
import { FreeTextField, SiteField } from './DetailFields';
import { LastShiftOffer } from './LastShiftOffer';
import { RevisionNote } from './RevisionNote';

export function DetailsSection(): ReactElement {
  const { logId, goTo } = useEditor();
  // One that is there on opening goes first. One that typing brings about goes under the site, and moves no field.
  const [hadTwin] = useState(useDuplicate() !== undefined);
  return (
    <FormScroll contentContainerStyle={PAGE_CONTENT}>
      <LogFailure logId={logId} />
      {hadTwin && <StandingDuplicate />}
      <LastShiftOffer otherwise={<LogFigures />} />
      <RevisionNote />
      <Card style={styles.fields}>
        <DateAndShift />
        <StartedYesterday />
        <SiteField />
        {!hadTwin && <StandingDuplicate />}
      </Card>
      <OpenIssuesNotice onReview={() => goTo({ section: 'issues' })} />
      <Card style={styles.fields}>
        <FreeTextField field="conditions" label="Weather / conditions" placeholder="Optional" compact />
        <FreeTextField field="notes" label="Notes" placeholder="Optional" />
      </Card>
      <DeleteLogButton />
    </FormScroll>
  );
}

function DateAndShift(): ReactElement | null {
  const { edit, view } = useEditor();
  const date = useForm((form) => form.date);
  const shift = useForm((form) => form.shift);
  if (!date) return null;
  return (
    <>
      <DateField label="Date" value={date} onChange={(day) => edit((form) => ({ ...form, date: day }))} />
      <Pills
        label="Shift"
        choices={SHIFTS}
        names={SHIFT_NAMES}
        value={shift}
        onChange={(chosen) => {
          view.setState({ shiftWasChosen: true });
          edit((form) => ({ ...form, shift: chosen }));
        }}
      />
    </>
  );
}

/** Not mid-word: "North" may be on its way to "North Decline". */
function StandingDuplicate(): ReactElement | null {
  const existing = useDuplicate();
  const { shown } = usePatientErrors(undefined, { duplicate: existing?.id });
  const status = useLogSummary(useEditor().logId)?.status;
  const isOffered = status === 'draft' || isFirstDraft(existing);
  return existing && shown.duplicate && isOffered ? <DuplicateNotice existing={existing} /> : null;
}

const styles = StyleSheet.create({ fields: { gap: SPACE.lg } });
