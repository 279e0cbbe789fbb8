import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { PAGE_CONTENT } from '../../components/column';
import { ListCell } from '../../components/ListCell';
import { Notice } from '../../components/Notice';
import { hideToast } from '../../components/overlay/toasts';
import { Page } from '../../components/Page';
import { isOffline, type RunnerStatus } from '../../outbox/runnerStatus';
import { useAccount } from '../../state/account';
import { useOutboxEntries, useRunnerStatus, useUnsentWork } from '../../state/outbox';
import { useEarlierLogs } from '../../state/session';
import { EarlierAccountNotice } from './EarlierAccountNotice';
import { EmailAlerts } from './emailAlerts/EmailAlerts';
import { EntryCard } from './EntryCard';
import { HeadlineCard } from './HeadlineCard';
import { LostFilesNotice } from './LostFilesNotice';
import { outboxHeadline } from './outboxWords';
import { ReceiptList } from './ReceiptList';

function connectionInWords({ connected, reachable, needsSignIn }: RunnerStatus): string {
  if (!connected) return 'No signal';
  if (!reachable) return 'The server cannot be reached';
  return needsSignIn ? 'Sign-in needed' : 'Connected';
}

function SendNowButton({ offline }: { offline: boolean }): ReactElement {
  const { runner } = useAccount();
  const [tries, setTries] = useState(0);
  const [foundNoConnection, setFoundNoConnection] = useState(false);
  if (foundNoConnection && !offline) setFoundNoConnection(false);

  // It stays tappable while busy: a second tap abandons a request that has gone silent.
  async function sendNow(): Promise<void> {
    setTries((count) => count + 1);
    await runner.sendNow();
    setTries((count) => count - 1);
    setFoundNoConnection(isOffline(runner.status.getState()));
  }

  return (
    <>
      {foundNoConnection && tries === 0 && <Notice message="Still no connection. It will keep trying." />}
      <Button label={tries > 0 ? 'Trying…' : 'Send now'} icon="paper-plane" onPress={() => void sendNow()} />
    </>
  );
}

export function OutboxScreen(): ReactElement {
  const navigation = useNavigation();
  const entries = useOutboxEntries();
  const status = useRunnerStatus();
  const earlierLogs = useEarlierLogs();
  const { line, aside } = useAccount().runner.order();
  const work = useUnsentWork();
  const anyCanGo = line.length + aside.length > 0 || work.changes !== undefined;
  // A "queued" toast from the screen before would cover the choices, and may no longer be true.
  useEffect(hideToast, []);

  return (
    <Page
      list
      title="Outbox"
      subtitle={connectionInWords(status)}
      onBack={() => navigation.goBack()}
      footer={
        status.needsSignIn ? (
          <Button label="Sign in to send" icon="key" onPress={() => navigation.navigate('SignIn')} />
        ) : (
          anyCanGo && <SendNowButton offline={isOffline(status)} />
        )
      }
    >
      <FlatList
        data={entries}
        CellRendererComponent={ListCell}
        keyExtractor={(entry) => entry.item.id}
        renderItem={({ item }) => <EntryCard entry={item} />}
        initialNumToRender={5}
        windowSize={5}
        tabIndex={0}
        contentContainerStyle={PAGE_CONTENT}
        ListHeaderComponent={
          <>
            <EarlierAccountNotice />
            {(entries.length > 0 || !earlierLogs) && <HeadlineCard {...outboxHeadline(work)} />}
            <LostFilesNotice />
            <EmailAlerts />
          </>
        }
        ListHeaderComponentStyle={styles.stack}
        ListFooterComponent={ReceiptList}
        ListFooterComponentStyle={styles.stack}
      />
    </Page>
  );
}

const styles = StyleSheet.create({ stack: { gap: PAGE_CONTENT.gap } });
