import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '../../../../components/Card';
import { FieldError } from '../../../../components/FieldError';
import { Icon } from '../../../../components/Icon';
import { IconButton } from '../../../../components/IconButton';
import { Row } from '../../../../components/Row';
import { Tappable } from '../../../../components/Tappable';
import { Text } from '../../../../components/Text';
import { crewFigures, crewReading } from '../../../../rules/form/formFigures';
import { OVERLAP_MESSAGE, type CrewEntry } from '../../../../rules/log/dailyLog';
import { formatHours, workedHours } from '../../../../rules/log/hours';
import { SPACE, themed } from '../../../../theme';
import { useEditor, useForm, useRow, useView } from '../editorContext';
import type { RowProps } from '../RowList';
import { usePatientErrors } from '../usePatientErrors';
import { useRowActions } from '../useRowActions';
import { TimesFields } from './TimesFields';

function describeTimes({ start, end, breakMinutes }: CrewEntry): string {
  return `${start}–${end} · ${breakMinutes > 0 ? `${breakMinutes} min break` : 'no break'}`;
}

/** One line a person, so that a whole crew can be checked at a glance. A tap opens the times. */
export const CrewCard = memo(function CrewCard({ rowId }: RowProps): ReactElement | null {
  const styles = useStyles();
  const { view } = useEditor();
  const row = useRow('crew', rowId);
  const { change, remove } = useRowActions('crew', rowId);
  const isOpen = useView((state) => state.openCrewRowId === rowId);
  const overlaps = useForm((form) => crewFigures(form.crew).overlappingIds.has(rowId));
  const { entry, errors } = row ? crewReading(row) : { entry: undefined, errors: {} };
  const { shown, settle } = usePatientErrors(row, overlaps ? { hours: OVERLAP_MESSAGE } : errors);
  if (!row) return null;

  const times = entry ? describeTimes(entry) : row.start || row.end ? 'Check the times' : 'No times yet';
  const hours = entry && formatHours(workedHours(entry));
  return (
    <Card role="group" aria-label={row.name} style={[styles.card, isOpen && styles.open]}>
      <Row gap={0}>
        <Tappable
          aria-expanded={isOpen}
          onPress={() => view.setState({ openCrewRowId: isOpen ? undefined : rowId })}
          style={styles.summary}
        >
          <Icon name={isOpen ? 'chevron-down' : 'chevron-forward'} size={16} ink="faint" />
          <Row wrap spread gap={SPACE.xs} style={styles.words}>
            <View style={styles.who}>
              <Text variant="strong" style={styles.name}>
                {row.name}
              </Text>
              <Text variant="detail" ink={entry ? 'secondary' : 'warning'}>
                {times}
              </Text>
            </View>
            {hours && (
              <View style={styles.hours}>
                <Text variant="heading" ink="accent">
                  {hours}
                </Text>
                <Text variant="caption" ink="faint">
                  hours
                </Text>
              </View>
            )}
          </Row>
        </Tappable>
        <IconButton icon="close" label={`Remove ${row.name}`} onPress={() => remove(row.name)} />
      </Row>
      {(isOpen || shown.hours) && (
        <View style={styles.times}>
          {isOpen && <TimesFields owner={row} times={row} errors={shown} onChange={change} onLeave={settle} />}
          <FieldError message={shown.hours} />
        </View>
      )}
    </Card>
  );
});

const useStyles = themed(({ tones }) => ({
  card: { gap: 0, padding: 0, paddingRight: SPACE.xs },
  open: { borderColor: tones.accent.ink },
  summary: { alignItems: 'center', flex: 1, flexDirection: 'row', gap: SPACE.sm, padding: SPACE.sm, minHeight: 60 },
  words: { flex: 1 },
  who: { flexBasis: 110, flexGrow: 1, flexShrink: 1 },
  // A name in Arabic lines up with the others.
  name: { textAlign: 'left' },
  hours: { alignItems: 'flex-end' },
  times: { gap: SPACE.sm, paddingBottom: SPACE.md, paddingLeft: SPACE.md, paddingRight: SPACE.sm },
}));
