import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../../../components/Card';
import { Icon } from '../../../../components/Icon';
import { IconButton } from '../../../../components/IconButton';
import { Pills } from '../../../../components/Pills';
import { Row } from '../../../../components/Row';
import { Text } from '../../../../components/Text';
import { TextField } from '../../../../components/TextField';
import { readIssueRow } from '../../../../rules/form/formRows';
import { ISSUE_TYPE_NAMES, ISSUE_TYPES, SEVERITIES, SEVERITY_NAMES } from '../../../../rules/log/vocabulary';
import { SPACE } from '../../../../theme';
import { IssueMedia } from '../../media/IssueMedia';
import { useEditor, useRow } from '../editorContext';
import type { RowProps } from '../RowList';
import { usePatientErrors } from '../usePatientErrors';
import { useRowActions } from '../useRowActions';
import { useWantedField } from '../useWantedField';

const Media = memo(IssueMedia);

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
        <Text variant="heading" style={styles.name}>
          Issue {number}
        </Text>
        <IconButton icon="trash-outline" label={`Remove ${name}`} onPress={() => remove(name)} />
      </Row>
      <TextField
        ref={titleInput}
        label="Title"
        placeholder="What happened?"
        returnKeyType="done"
        value={row.title}
        error={shown.title}
        onChangeText={(title) => change({ title })}
      />
      <Pills
        label="Type"
        choices={ISSUE_TYPES}
        names={ISSUE_TYPE_NAMES}
        value={row.type}
        onChange={(type) => change({ type })}
      />
      <Pills
        label="Severity"
        choices={SEVERITIES}
        names={SEVERITY_NAMES}
        value={row.severity}
        onChange={(severity) => change({ severity })}
      />
      <TextField
        ref={descriptionInput}
        multiline
        label="Description"
        placeholder="Where, and what was done about it"
        value={row.description ?? ''}
        error={shown.description}
        onChangeText={(text) => change({ description: text || undefined })}
      />
      <Media logId={logId} issueId={rowId} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: SPACE.lg, paddingTop: SPACE.xs },
  head: { marginBottom: -SPACE.md },
  name: { flex: 1 },
});
