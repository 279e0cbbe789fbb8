import { useStore } from 'zustand';

import { listedNames } from '../rules/people/namesakes';
import type { Employee } from '../rules/people/roster';
import { useEmployees, useWholeAccount } from './account';

type ListedName = (employee: Pick<Employee, 'id' | 'name' | 'role'>) => string;

// Every row of a list asks, so the roster is gone through once for all of them.
const listedNamesByRoster = new WeakMap<readonly Employee[], ListedName>();

/** Whether a change to the roster or the schedule has yet to reach the server. */
export function usePeopleUnsent(): boolean {
  return useStore(useWholeAccount().people.state, (people) => people.unsent);
}

/** Gives the name by which to list someone: with their role, if another on the roster has that name. */
export function useListedName(): ListedName {
  const roster = useEmployees();
  const listedName = listedNamesByRoster.get(roster) ?? listedNames<Parameters<ListedName>[0]>(roster, ({ id }) => id);
  listedNamesByRoster.set(roster, listedName);
  return listedName;
}
