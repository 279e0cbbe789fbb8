import { useId, type MouseEvent } from 'react';

import { countsAsTap } from './doubleTaps';

/** A browser moves the cursor on `mousedown`, which it also sends for a touch. */
export function useFieldTaps(): { onMouseDown(event: MouseEvent): void } {
  const id = useId();
  return { onMouseDown: (event) => void (countsAsTap(event, id) || event.preventDefault()) };
}
