import { useCallback, useState } from 'react';

export type Choose = (ids: readonly string[], on: boolean) => void;

/** What is ticked in a list. The function never changes, so that a tick redraws only its own row. */
export function useChosen(atFirst: readonly string[] = []): [ReadonlySet<string>, Choose] {
  const [chosen, setChosen] = useState<ReadonlySet<string>>(new Set(atFirst));
  const choose = useCallback<Choose>((ids, on) => {
    setChosen((before) => new Set(on ? [...before, ...ids] : [...before].filter((id) => !ids.includes(id))));
  }, []);
  return [chosen, choose];
}
