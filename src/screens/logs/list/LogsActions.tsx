import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { Row } from '../../../components/Row';
import { PeriodSheet } from '../export/PeriodSheet';

type Props = { hasLogs: boolean; onNewLog: () => void };

export function LogsActions({ hasLogs, onNewLog }: Props): ReactElement {
  const [reporting, setReporting] = useState(false);
  return (
    <Row wrap>
      {hasLogs && (
        <Button variant="secondary" label="Report" onPress={() => setReporting(true)} style={styles.report} />
      )}
      <Button label="New log" icon="add" onPress={onNewLog} style={styles.newLog} />
      {reporting && <PeriodSheet onClose={() => setReporting(false)} />}
    </Row>
  );
}

const styles = StyleSheet.create({ report: { flexGrow: 1 }, newLog: { flexGrow: 4 } });
