import { useMemo, type ReactElement } from 'react';

import { Pills } from '../../components/Pills';
import { distinctNames } from '../../rules/values/suggestions';
import { useLogSummaries } from '../../state/logs';

/** Undefined is all sites. */
type Props = { value: string | undefined; onChange: (site: string | undefined) => void };

const ALL_SITES = '';

/** A choice among the sites of the logs, the latest used first. Draws nothing where there is only one. */
export function SitePills({ value, onChange }: Props): ReactElement | null {
  const logs = useLogSummaries();
  const sites = useMemo(() => distinctNames(logs.map((log) => log.site)), [logs]);
  if (sites.length < 2 && value === undefined) return null;

  const choices = [ALL_SITES, ...sites];
  return (
    <Pills
      label="Site"
      choices={choices}
      names={Object.fromEntries(choices.map((site) => [site, site || 'All sites']))}
      value={value ?? ALL_SITES}
      onChange={(site) => onChange(site || undefined)}
    />
  );
}
