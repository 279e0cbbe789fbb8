import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../../../components/Card';
import { Chip } from '../../../../components/Chip';
import { Icon } from '../../../../components/Icon';
import { IconButton } from '../../../../components/IconButton';
import { askToConfirm } from '../../../../components/overlay/dialogs';
import { Pills } from '../../../../components/Pills';
import { Row } from '../../../../components/Row';
import { Text } from '../../../../components/Text';
import { TextField } from '../../../../components/TextField';
import { regraded } from '../../../../rules/form/earlierIssues';
import { readIssueRow } from '../../../../rules/form/formRows';
import { ISSUE_TYPE_NAMES, ISSUE_TYPES, SEVERITIES, SEVERITY_NAMES } from '../../../../rules/log/vocabulary';
import { SPACE } from '../../../../theme';
import { plural } from '../../../../utils/plural';
import { IssueMedia } from '../../media/IssueMedia';
import { useEditor, useRow } from '../editorContext';
import type { RowProps } from '../RowList';
import { usePatientErrors } from '../usePatientErrors';
import { useRowActions } from '../useRowActions';
import { useWantedField } from '../useWantedField';
import { ActionFields } from './ActionFields';
import { IssueState } from './IssueState';

const Media = memo(IssueMedia);

const ACTION_LABELS = { time: 'Time found', actionTaken: 'Action taken' };

/** Text can be typed again; a photo of what has since been put right cannot be taken again. */
async function mayRemove(name: string, files: number): Promise<boolean> {
  if (files === 0) return true;
  const message = `Its ${plural(files, 'attachment')} will be removed too.`;
  return askToConfirm({ title: `Remove ${name}?`, message, confirmLabel: 'Remove', danger: true });
}

export const IssueCard = memo(function IssueCard({ rowId, number }: RowProps): ReactElement | null {
  const { logId } = useEditor();
  const row = useRow('issues', rowId);
  const { change, remove } = useRowActions('issues', rowId);
  const { shown } = usePatientErrors(row, row ? readIssueRow(row).errors : {});
  const titleInput = useWantedField('title', rowId);
  const descriptionInput = useWantedField('description', rowId);
  if (!row) return null;

  const isViolation = row.type === 'safety_violation';
  const name = `issue ${number}`;
  return (
    <Card role="group" aria-label={`Issue ${number}`} style={styles.card}>
      <Row style={styles.head}>
        <Icon name={isViolation ? 'warning' : 'flag-outline'} ink={isViolation ? 'danger' : 'secondary'} />
        <Row wrap style={styles.name}>
          <Text variant="heading">Issue {number}</Text>
          {row.open && <Chip tone="warning" icon="alert-circle" label="Left open" />}
        </Row>
        <IconButton
          icon="trash-outline"
          label={`Remove ${name}`}
          onPress={() => void mayRemove(name, row.attachments.length).then((agreed) => agreed && remove(name))}
        />
      </Row>
      <TextField
        ref={titleInput}
        multiline
        compact
        label="Title"
        placeholder="What happened?"
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        value={row.title}
        error={shown.title}
        onChangeText={(title) => change({ title: title.replace(/[\r\n]+/g, ' ') })}
      />
      <Pills
        label="Type"
        choices={ISSUE_TYPES}
        names={ISSUE_TYPE_NAMES}
        value={row.type}
        onChange={(type) => change(regraded(row, { type }))}
      />
      <Pills
        label="Severity"
        choices={SEVERITIES}
        names={SEVERITY_NAMES}
        value={row.severity}
        onChange={(severity) => change(regraded(row, { severity }))}
      />
      <TextField
        ref={descriptionInput}
        multiline
        label="Description"
        placeholder="Where, and what you found"
        value={row.description ?? ''}
        error={shown.description}
        onChangeText={(text) => change({ description: text || undefined })}
      />
      <Media logId={logId} issueId={rowId} />
      <ActionFields rowId={rowId} labels={ACTION_LABELS} value={row} errors={shown} onChange={change} />
      <IssueState issue={row} onChange={(open) => change({ open, openByGrading: undefined })} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: SPACE.lg, paddingTop: SPACE.xs },
  head: { marginBottom: -SPACE.md },
  name: { flex: 1 },
});
