import type { ReactElement } from 'react';

import { LOG_STATUS_NAMES, type LogStatus } from '../rules/log/vocabulary';
import { Chip, type ChipProps } from './Chip';

const LOOKS: Record<LogStatus, Omit<ChipProps, 'label'>> = {
  draft: { tone: 'info', icon: 'create-outline' },
  queued: { tone: 'warning', icon: 'time-outline' },
  submitted: { tone: 'success', icon: 'checkmark-circle' },
  failed: { tone: 'danger', icon: 'alert-circle' },
};

export function StatusChip({ status }: { status: LogStatus }): ReactElement {
  return <Chip label={LOG_STATUS_NAMES[status]} {...LOOKS[status]} />;
}
