import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { PlaceholderAdBanner } from '../../../components/AdBanner';
import { Button } from '../../../components/Button';
import { PAGE_CONTENT } from '../../../components/column';
import { EmptyState } from '../../../components/EmptyState';
import { Notice } from '../../../components/Notice';
import { useNow } from '../../../components/useNow';
import type { LogStatus } from '../../../rules/log/vocabulary';
import { formatDay, localDay } from '../../../rules/values/calendar';
import { useAccount, useDamagedCount, useUser } from '../../../state/account';
import { useLogSummaries } from '../../../state/logs';
import { SPACE } from '../../../theme';
import { plural } from '../../../utils/plural';
import { TabPage } from '../../TabPage';
import { useCaptureRecovery } from '../media/useCaptureRecovery';
import { LogCard } from './LogCard';
import { StatusTally } from './StatusTally';
import { UsageBanner } from './UsageBanner';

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
  const damaged = useDamagedCount();
  const now = useNow(60_000);
  useCaptureRecovery();
  const [status, setStatus] = useState<LogStatus>();
  const shown = useMemo(
    () => (status ? summaries.filter((log) => log.status === status) : summaries),
    [summaries, status],
  );

  const ad = adsRemoved ? null : <PlaceholderAdBanner />;

  function startLog(): void {
    // Or the new log might be filtered out of sight on return.
    setStatus(undefined);
    navigation.navigate('LogEditor', { logId: logs.create() });
  }

  return (
    <TabPage
      list
      greeting
      title={greetingAt(now)}
      subtitle={[formatDay(localDay(now)), companyName].filter(Boolean).join(' · ')}
      footer={<Button label="New log" icon="add" onPress={startLog} />}
    >
      <FlatList
        data={shown}
        keyExtractor={(log) => log.id}
        renderItem={({ item, index }) => (
          <View style={styles.row}>
            <LogCard log={item} />
            {index === Math.min(LOGS_ABOVE_AD, shown.length) - 1 && ad}
          </View>
        )}
        initialNumToRender={8}
        windowSize={5}
        contentContainerStyle={PAGE_CONTENT}
        ListHeaderComponent={
          <View style={styles.head}>
            {damaged > 0 && (
              <Notice
                tone="danger"
                title={`${plural(damaged, 'saved record')} could not be read`}
                message="Nothing has been erased, and all the rest is here. Check that your latest logs are listed."
              />
            )}
            {summaries.length > 0 && <StatusTally logs={summaries} value={status} onChange={setStatus} />}
            <UsageBanner />
          </View>
        }
        ListFooterComponent={shown.length === 0 ? ad : null}
        ListEmptyComponent={
          summaries.length === 0 ? (
            <EmptyState
              icon="document-text-outline"
              title="No logs yet — start today's log"
              hint="It saves as you type, with or without signal."
            />
          ) : (
            <EmptyState icon="funnel-outline" title={`No ${status} logs`} hint="Tap All to see the others." />
          )
        }
      />
    </TabPage>
  );
}

const styles = StyleSheet.create({ head: { gap: SPACE.sm }, row: { gap: SPACE.md } });
