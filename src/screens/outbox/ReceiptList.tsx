import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import { useReceipts, type Receipt } from '../../state/outbox';
import { SPACE, themed } from '../../theme';
import { dayAndShift, siteName } from '../logs/logNames';
import { formatInstant, receiptOutcome } from './outboxWords';

function ReceiptRow({ receipt, first }: { receipt: Receipt; first: boolean }): ReactElement {
  const styles = useStyles();
  const { text, caveat } = receiptOutcome(receipt);
  return (
    <View role="listitem" style={[styles.receipt, !first && styles.ruled]}>
      <Icon name={caveat ? 'warning' : 'checkmark-circle'} ink={caveat ? 'warning' : 'success'} />
      <View style={styles.words}>
        <Text variant="strong">{text}</Text>
        {caveat && (
          <Text variant="detail" ink="warning">
            {caveat}
          </Text>
        )}
        <Text variant="detail" ink="secondary">{`${siteName(receipt.label)} · ${dayAndShift(receipt.label)}`}</Text>
        <Text variant="caption" ink="faint">{`${formatInstant(receipt.at)} by the server’s clock`}</Text>
      </View>
    </View>
  );
}

export function ReceiptList(): ReactElement | null {
  const styles = useStyles();
  const receipts = useReceipts();
  if (receipts.length === 0) return null;
  return (
    <>
      <SectionTitle title="Recent receipts" />
      <Card role="list" style={styles.list}>
        {receipts.map((receipt, position) => (
          <ReceiptRow key={receipt.itemId} receipt={receipt} first={position === 0} />
        ))}
      </Card>
    </>
  );
}

const useStyles = themed(({ hairline }) => ({
  list: { gap: 0, padding: 0 },
  receipt: { flexDirection: 'row', gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
  ruled: { borderTopColor: hairline, borderTopWidth: 1 },
  words: { flex: 1, gap: 2 },
}));
