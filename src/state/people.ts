import { useStore } from 'zustand';

import { useWholeAccount } from './account';

/** Whether a change to the roster or the schedule has yet to reach the server. */
export function usePeopleUnsent(): boolean {
  return useStore(useWholeAccount().people.state, (people) => people.unsent);
}
