import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { Searchable } from '../services/store/logs/searchIndex';
import { useWholeAccount } from './account';
import { useLogSummaries } from './logs';

export type { Searchable };

/** The logs' words, kept up to date while they are `wanted`. Undefined until the first have been read. */
export function useSearchable(wanted: boolean): Searchable | undefined {
  const { search } = useWholeAccount();
  const summaries = useLogSummaries();

  useEffect(() => {
    let isWanted = wanted;
    async function readAll(): Promise<void> {
      while (isWanted && (await search.readMore()));
    }
    readAll().catch(console.warn);
    return () => void (isWanted = false);
  }, [search, summaries, wanted]);

  return useStore(search.state);
}
