import { useStore } from 'zustand';

import type { OpenIssues } from '../rules/log/openIssues';
import { useAccount } from './account';

export function useOpenIssues(): OpenIssues {
  const { logList } = useAccount();
  return useStore(logList.state, logList.openIssues);
}
