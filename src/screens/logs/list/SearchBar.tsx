import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Pill } from '../../../components/Pill';
import { Row } from '../../../components/Row';
import { TextField } from '../../../components/TextField';
import { SPACE } from '../../../theme';
import { FilterSheet } from './FilterSheet';
import { ISSUE_FILTER_NAMES, type LogFilter } from './useFoundLogs';

type Props = {
  typed: string;
  filter: LogFilter;
  /** How many logs are listed. */
  found: number;
  onType: (typed: string) => void;
  onFocusChange: (focused: boolean) => void;
  onFilter: (filter: LogFilter) => void;
};

/** The search field, and the filters that are on: a tap on one takes it off. */
export function SearchBar({ typed, filter, found, onType, onFocusChange, onFilter }: Props): ReactElement {
  const [choosing, setChoosing] = useState(false);
  const active = Object.entries({
    issues: filter.issues && ISSUE_FILTER_NAMES[filter.issues],
    site: filter.site,
  }).flatMap(([key, name]) => (name ? [{ key, name }] : []));

  function choose(): void {
    Keyboard.dismiss();
    setChoosing(true);
  }

  return (
    <>
      <Row>
        <TextField
          labelHidden
          label="Search logs"
          placeholder="Site, person, issue…"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          value={typed}
          onChangeText={onType}
          onFocus={() => onFocusChange(true)}
          onBlur={() => onFocusChange(false)}
          leading={
            <View style={styles.lens}>
              <Icon name="search" />
            </View>
          }
          trailing={typed !== '' && <IconButton icon="close" label="Clear the search" onPress={() => onType('')} />}
          style={styles.field}
        />
        <IconButton variant="outlined" icon="funnel-outline" label="Filter by site or issues" onPress={choose} />
      </Row>
      {active.length > 0 && (
        <Row wrap>
          {active.map(({ key, name }) => (
            <Pill
              key={key}
              icon="close"
              label={name}
              spokenLabel={`Remove filter: ${name}`}
              onPress={() => onFilter({ ...filter, [key]: undefined })}
            />
          ))}
        </Row>
      )}
      {choosing && <FilterSheet filter={filter} found={found} onChange={onFilter} onClose={() => setChoosing(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ field: { flex: 1 }, lens: { marginRight: -SPACE.xs, paddingLeft: SPACE.md } });
