import type { ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import type { LogStatus } from '../../../rules/log/vocabulary';

/** `status` is given where logs of other statuses were found. */
type Props = { status: LogStatus | undefined; onShowAll: () => void };

export function NothingFound({ status, onShowAll }: Props): ReactElement {
  if (status) return <EmptyState icon="funnel-outline" title={`No ${status} logs`} hint="Tap All to see the others." />;
  return (
    <EmptyState
      icon="search"
      title="No logs match"
      hint="Search by site, person, mineral or month, or by words of an issue or a note."
    >
      <Button variant="secondary" label="Show all logs" onPress={onShowAll} />
    </EmptyState>
  );
}
