import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Card } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { SectionTitle } from '../../components/SectionTitle';
import { Tappable } from '../../components/Tappable';
import { useNow } from '../../components/useNow';
import { useUsage, useUser } from '../../state/account';
import { useUnsentWork } from '../../state/outbox';
import { SPACE, themed } from '../../theme';
import { outboxHeadline } from '../outbox/outboxWords';
import { TabPage } from '../TabPage';
import { planInWords } from './planNames';

type MenuEntry = { screen: 'Outbox' | 'Plans' | 'Settings'; icon: IconName; detail: string };

function MenuGroup({ title, entries }: { title: string; entries: MenuEntry[] }): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <>
      <SectionTitle title={title} />
      <Card style={styles.group}>
        {entries.map(({ screen, icon, detail }, position) => (
          <Tappable
            key={screen}
            aria-label={`${screen}, ${detail}`}
            onPress={() => navigation.navigate(screen)}
            style={[styles.entry, position > 0 && styles.ruled]}
          >
            <ListRow
              title={screen}
              detail={detail}
              leading={<IconTile icon={icon} />}
              trailing={<Icon name="chevron-forward" size={16} />}
            />
          </Tappable>
        ))}
      </Card>
    </>
  );
}

export function MenuScreen(): ReactElement {
  const user = useUser();
  const plan = planInWords(user, useUsage(useNow(60_000)));
  const headline = outboxHeadline(useUnsentWork());
  return (
    <TabPage title="More" subtitle={user.email}>
      <MenuGroup
        title="Sending"
        entries={[{ screen: 'Outbox', icon: 'paper-plane-outline', detail: headline.title }]}
      />
      <MenuGroup
        title="Account"
        entries={[
          { screen: 'Plans', icon: 'ribbon-outline', detail: plan.terms },
          { screen: 'Settings', icon: 'settings-outline', detail: 'Company, recipients, units, storage, sign out' },
        ]}
      />
    </TabPage>
  );
}

const useStyles = themed(({ hairline }) => ({
  group: { gap: 0, padding: 0 },
  entry: { padding: SPACE.lg },
  ruled: { borderTopColor: hairline, borderTopWidth: 1 },
}));
