import { useEffect, useId } from 'react';
import { create } from 'zustand';

/** From the bottom up. */
const LEVELS = ['app', 'page', 'sheet'] as const;

export type Level = (typeof LEVELS)[number];

type Place = { id: string; height: number };

/** For something that has a place at several levels and shows in one: the highest, and of those the newest. */
export function createTopmost(): (level: Level) => boolean {
  const usePlaces = create<{ places: Place[] }>(() => ({ places: [] }));
  return function useIsTopmost(level) {
    const id = useId();
    useEffect(() => {
      const place = { id, height: LEVELS.indexOf(level) };
      usePlaces.setState(({ places }) => ({
        places: [
          ...places.filter(({ height }) => height <= place.height),
          place,
          ...places.filter(({ height }) => height > place.height),
        ],
      }));
      return () => usePlaces.setState(({ places }) => ({ places: places.filter((other) => other !== place) }));
    }, [id, level]);
    return usePlaces(({ places }) => places.at(-1)?.id === id);
  };
}
