import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../../components/Button';
import { ButtonRow } from '../../../../components/ButtonRow';
import { Card } from '../../../../components/Card';
import { Chip } from '../../../../components/Chip';
import { Row } from '../../../../components/Row';
import { Text } from '../../../../components/Text';
import { withFix } from '../../../../rules/form/earlierIssues';
import { readEarlierIssueRow } from '../../../../rules/form/formRows';
import type { EarlierIssueRow, FixRow } from '../../../../rules/form/logForm';
import { ISSUE_TYPE_NAMES, SEVERITY_NAMES } from '../../../../rules/log/vocabulary';
import { localTime } from '../../../../rules/values/calendar';
import { systemClock } from '../../../../services/clock';
import { useLogSummary } from '../../../../state/logs';
import { SPACE } from '../../../../theme';
import { dayAndShift } from '../../logNames';
import { useEditor } from '../editorContext';
import { offerUndo } from '../undo';
import { usePatientErrors } from '../usePatientErrors';
import { ActionFields } from './ActionFields';
import { FixedLater } from './FixedLater';

const FIX_LABELS = { time: 'Time fixed', actionTaken: 'What was done' };

export function EarlierIssueCard({ issue }: { issue: EarlierIssueRow }): ReactElement {
  const navigation = useNavigation();
  const editor = useEditor();
  const { id, logId, title, type, severity, description, time, actionTaken, fix } = issue;
  const hasItsLog = useLogSummary(logId) !== undefined;
  const { shown } = usePatientErrors(fix, fix ? readEarlierIssueRow(issue).errors : {});
  const setFix = (typed: FixRow | undefined): void => editor.edit((form) => withFix(form, issue, typed));

  function markFixed(): void {
    setFix({ time: localTime(systemClock.now()) });
    editor.goTo({ section: 'issues', rowId: id, field: 'actionTaken' });
  }

  function reopen(): void {
    setFix(undefined);
    if (fix?.actionTaken) offerUndo(editor, 'Fix taken back', (form) => withFix(form, issue, fix));
  }

  return (
    <Card role="group" aria-label={`Earlier issue: ${title}`}>
      <Row wrap gap={6}>
        {fix ? (
          <Chip tone="success" icon="checkmark-circle" label="Fixed this shift" />
        ) : (
          <Chip tone="warning" icon="alert-circle" label="Still open" />
        )}
        <Chip tone={type === 'safety_violation' ? 'danger' : 'neutral'} label={ISSUE_TYPE_NAMES[type]} />
        <Chip tone={severity === 'high' ? 'danger' : 'neutral'} label={SEVERITY_NAMES[severity]} />
      </Row>
      <View style={styles.words}>
        <Text variant="heading">{title}</Text>
        <Text variant="caption" ink="secondary">
          {[dayAndShift(issue), time].filter(Boolean).join(' · ')}
        </Text>
        {description ? <Text variant="detail">{description}</Text> : null}
        {actionTaken ? <Text variant="detail">Action taken then: {actionTaken}</Text> : null}
      </View>
      <FixedLater issueId={id} />
      {fix && (
        <ActionFields
          rowId={id}
          labels={FIX_LABELS}
          value={fix}
          errors={shown}
          onChange={(changes) => setFix({ ...fix, ...changes })}
        />
      )}
      <ButtonRow>
        {fix ? (
          <Button variant="secondary" label="Not fixed yet" onPress={reopen} />
        ) : (
          <Button variant="secondary" icon="checkmark" label="Mark fixed" onPress={markFixed} />
        )}
        {hasItsLog && (
          <Button
            variant="quiet"
            label="See its log"
            onPress={() => navigation.dispatch(StackActions.push('LogEditor', { logId, section: 'issues' }))}
          />
        )}
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({ words: { gap: SPACE.xs } });
