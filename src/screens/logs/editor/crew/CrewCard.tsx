import { createContext, memo, useContext, type ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '../../../../components/Card';
import { FieldError } from '../../../../components/FieldError';
import { Icon } from '../../../../components/Icon';
import { IconButton } from '../../../../components/IconButton';
import { Row } from '../../../../components/Row';
import { Tappable } from '../../../../components/Tappable';
import { Text } from '../../../../components/Text';
import { crewFigures, crewNames, crewReading } from '../../../../rules/form/formFigures';
import { OVERLAP_MESSAGE } from '../../../../rules/log/dailyLog';
import { formatHours, workedHours } from '../../../../rules/log/hours';
import { useListedName } from '../../../../state/people';
import { SPACE, themed } from '../../../../theme';
import { useEditor, useForm, useRow, useView } from '../editorContext';
import type { RowProps } from '../RowList';
import { usePatientErrors } from '../usePatientErrors';
import { useRowActions } from '../useRowActions';
import { describeTimes } from './describeTimes';
import { TimesFields } from './TimesFields';

const MARKS = { extra: { icon: 'person-add', word: 'extra' }, differs: { icon: 'time', word: 'differs' } } as const;

/** The ids of the employees on this log who are not of its usual crew. */
export const ExtraPeople = createContext<ReadonlySet<string>>(new Set());

/** One line a person, so that a whole crew can be checked at a glance. A tap opens the times. */
export const CrewCard = memo(function CrewCard({ rowId }: RowProps): ReactElement | null {
  const styles = useStyles();
  const { view } = useEditor();
  const row = useRow('crew', rowId);
  const { change, remove } = useRowActions('crew', rowId);
  const isOpen = useView((state) => state.openCrewRowId === rowId);
  const overlaps = useForm((form) => crewFigures(form.crew).overlappingIds.has(rowId));
  const isOdd = useForm((form) => crewFigures(form.crew).oddIds.has(rowId));
  const nameOnLog = useForm((form) => crewNames(form.crew).get(rowId)) ?? '';
  const listedName = useListedName();
  const extraPeople = useContext(ExtraPeople);
  const { entry, errors } = row ? crewReading(row) : { entry: undefined, errors: {} };
  const { shown, settle } = usePatientErrors(row, overlaps ? { hours: OVERLAP_MESSAGE } : errors);
  if (!row) return null;

  // A namesake who is only on the roster counts too: the wrong one may have been picked.
  const name = nameOnLog === row.name ? listedName({ ...row, id: row.employeeId }) : nameOnLog;
  const times = entry ? describeTimes(entry) : row.start || row.end ? 'Check the times' : 'No times yet';
  const hours = entry && formatHours(workedHours(entry));
  const mark = extraPeople.has(row.employeeId) ? MARKS.extra : isOdd ? MARKS.differs : undefined;
  return (
    <Card role="group" aria-label={name} style={[styles.card, mark && styles.odd, isOpen && styles.open]}>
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
                {name}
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
                <Row gap={2}>
                  {mark && <Icon name={mark.icon} size={14} ink="text" />}
                  <Text variant="caption" ink={mark ? 'text' : 'faint'}>
                    {mark?.word ?? 'hours'}
                  </Text>
                </Row>
              </View>
            )}
          </Row>
        </Tappable>
        <IconButton icon="close" label={`Remove ${name}`} onPress={() => remove(name)} />
      </Row>
      {(isOpen || shown.hours) && (
        <View style={styles.times}>
          {isOpen && (
            <TimesFields owner={{ id: rowId, name }} times={row} errors={shown} onChange={change} onLeave={settle} />
          )}
          <FieldError message={shown.hours} />
        </View>
      )}
    </Card>
  );
});

const useStyles = themed(({ tones }) => ({
  card: { gap: 0, padding: 0, paddingRight: SPACE.xs },
  odd: { backgroundColor: tones.accent.tint },
  open: { borderColor: tones.accent.ink },
  summary: { alignItems: 'center', flex: 1, flexDirection: 'row', gap: SPACE.sm, padding: SPACE.sm, minHeight: 60 },
  words: { flex: 1 },
  who: { flexBasis: 110, flexGrow: 1, flexShrink: 1 },
  // A name in Arabic lines up with the others.
  name: { textAlign: 'left' },
  hours: { alignItems: 'flex-end' },
  times: { gap: SPACE.sm, paddingBottom: SPACE.md, paddingLeft: SPACE.md, paddingRight: SPACE.sm },
}));
