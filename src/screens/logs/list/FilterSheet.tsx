import type { ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { Pills } from '../../../components/Pills';
import { Sheet } from '../../../components/Sheet';
import { plural } from '../../../utils/plural';
import { SitePills } from '../SitePills';
import { ISSUE_FILTER_NAMES, type LogFilter } from './useFoundLogs';

type Props = { filter: LogFilter; found: number; onChange: (filter: LogFilter) => void; onClose: () => void };

const CHOICES = ['all', 'violations', 'open'] as const;
const NAMES = { all: 'All logs', ...ISSUE_FILTER_NAMES };

export function FilterSheet({ filter, found, onChange, onClose }: Props): ReactElement {
  return (
    <Sheet
      title="Filter logs"
      onClose={onClose}
      footer={<Button label={`Show ${plural(found, 'log')}`} onPress={onClose} />}
    >
      <Pills
        label="Show"
        choices={CHOICES}
        names={NAMES}
        value={filter.issues ?? 'all'}
        onChange={(choice) => onChange({ ...filter, issues: choice === 'all' ? undefined : choice })}
      />
      <SitePills value={filter.site} onChange={(site) => onChange({ ...filter, site })} />
    </Sheet>
  );
}
