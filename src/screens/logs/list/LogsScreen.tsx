import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { PlaceholderAdBanner } from '../../../components/AdBanner';
import { PAGE_CONTENT } from '../../../components/column';
import { EmptyState } from '../../../components/EmptyState';
import { ListCell } from '../../../components/ListCell';
import { Notice } from '../../../components/Notice';
import { SectionTitle } from '../../../components/SectionTitle';
import { useKeyboardShown } from '../../../components/useKeyboardShown';
import { useNow } from '../../../components/useNow';
import type { LogStatus } from '../../../rules/log/vocabulary';
import { formatDay, formatMonth, localDay } from '../../../rules/values/calendar';
import { useAccount, useDamagedCount, useUser } from '../../../state/account';
import { useFirstPull, useLogSummaries } from '../../../state/logs';
import { useOpenIssues } from '../../../state/openIssues';
import { SPACE } from '../../../theme';
import { plural } from '../../../utils/plural';
import { EmailAlerts } from '../../outbox/emailAlerts/EmailAlerts';
import { TabPage } from '../../TabPage';
import { useCaptureRecovery } from '../media/useCaptureRecovery';
import { WaitingVideos } from '../media/WaitingVideos';
import { InstallNotice } from './InstallNotice';
import { LogCard } from './LogCard';
import { LogsActions } from './LogsActions';
import { NothingFound } from './NothingFound';
import { PullNotices } from './PullNotices';
import { SearchBar } from './SearchBar';
import { StatusTally } from './StatusTally';
import { UsageBanner } from './UsageBanner';
import { useFoundLogs, type LogFilter } from './useFoundLogs';

// The newest logs come before the ad, which would push them off a small screen.
const LOGS_ABOVE_AD = 2;

function greetingAt(now: number): string {
  const hour = new Date(now).getHours();
  if (hour >= 4 && hour < 12) return 'Good morning';
  return hour >= 12 && hour < 18 ? 'Good afternoon' : 'Good evening';
}

export function LogsScreen(): ReactElement {
  const navigation = useNavigation();
  const { logs } = useAccount();
  const { adsRemoved, companyName } = useUser();
  const summaries = useLogSummaries();
  const firstPull = useFirstPull();
  const damaged = useDamagedCount();
  const now = useNow(60_000);
  useCaptureRecovery();
  const [status, setStatus] = useState<LogStatus>();
  const [filter, setFilter] = useState<LogFilter>({});
  const [typed, setTyped] = useState('');
  const [aboutToType, setAboutToType] = useState(false);
  const keyboardShown = useKeyboardShown();
  const openIssues = useOpenIssues();
  const { logs: found, unread } = useFoundLogs(filter, typed, aboutToType);
  const shown = useMemo(() => (status ? found.filter((log) => log.status === status) : found), [found, status]);

  const ad = adsRemoved ? null : <PlaceholderAdBanner />;

  function showAll(): void {
    setStatus(undefined);
    setFilter({});
    setTyped('');
  }

  function startLog(): void {
    // Or the new log might be filtered out of sight on return.
    showAll();
    navigation.navigate('LogEditor', { logId: logs.create() });
  }

  return (
    <TabPage
      list
      greeting
      title={greetingAt(now)}
      subtitle={[formatDay(localDay(now)), companyName].filter(Boolean).join(' · ')}
      // What is found needs all the room that the keyboard leaves.
      footer={!keyboardShown && <LogsActions hasLogs={summaries.length > 0} onNewLog={startLog} />}
    >
      <FlatList
        data={shown}
        keyExtractor={(log) => log.id}
        renderItem={({ item, index }) => (
          <View style={styles.row}>
            {item.date.slice(0, 7) !== shown[index - 1]?.date.slice(0, 7) && (
              <SectionTitle title={formatMonth(item.date)} />
            )}
            <LogCard log={item} openIssues={openIssues.countIn(item)} />
            {index === Math.min(LOGS_ABOVE_AD, shown.length) - 1 && ad}
          </View>
        )}
        CellRendererComponent={ListCell}
        initialNumToRender={8}
        // Each key may swap every row, so few are drawn beyond the screen.
        windowSize={typed === '' ? 5 : 2}
        keyboardShouldPersistTaps="handled"
        // Android takes the cursor out of a field that is clipped.
        removeClippedSubviews={false}
        contentContainerStyle={PAGE_CONTENT}
        ListHeaderComponent={
          <View style={styles.head}>
            <EmailAlerts />
            <PullNotices />
            <WaitingVideos />
            <InstallNotice />
            {damaged > 0 && (
              <Notice
                tone="danger"
                title={`${plural(damaged, 'saved record')} could not be read`}
                message="Nothing has been erased, and all the rest is here. Check that your latest logs are listed."
              />
            )}
            {summaries.length > 0 && (
              <>
                <SearchBar
                  typed={typed}
                  filter={filter}
                  found={shown.length}
                  onType={setTyped}
                  onFocusChange={setAboutToType}
                  onFilter={setFilter}
                />
                <StatusTally logs={found} value={status} onChange={setStatus} />
              </>
            )}
            {unread > 0 && <Notice icon="search" message={`Still searching ${plural(unread, 'log')}…`} />}
            {typed === '' && <UsageBanner />}
          </View>
        }
        ListFooterComponent={shown.length === 0 ? ad : null}
        ListEmptyComponent={
          summaries.length === 0 ? (
            firstPull ? null : (
              <EmptyState
                icon="document-text-outline"
                title="No logs yet — start today's log"
                hint="It saves as you type, with or without signal."
              />
            )
          ) : unread > 0 ? null : (
            <NothingFound status={found.length > 0 ? status : undefined} onShowAll={showAll} />
          )
        }
      />
    </TabPage>
  );
}

const styles = StyleSheet.create({ head: { gap: SPACE.sm }, row: { gap: SPACE.md } });
