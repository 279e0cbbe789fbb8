import { useEffect, useState } from 'react';

import type { FieldErrors } from '../../../rules/form/formRows';
import { useView } from './editorContext';

const TYPING_PAUSE_MS = 1000;

/**
 * The errors worth showing now. A new one waits until typing pauses or `settle` is called, so that "0" on the way to
 * "0.5" draws none, and an empty field's waits until Submit is tried. A mended one goes at once.
 */
export function usePatientErrors(
  typed: Readonly<Record<string, unknown>> | undefined,
  errors: FieldErrors,
): { shown: FieldErrors; settle: () => void } {
  const reviewed = useView((view) => view.reviewed);
  const [settled, setSettled] = useState(errors);
  const settle = (): void => setSettled(errors);
  const isSettled = JSON.stringify(settled) === JSON.stringify(errors);

  useEffect(() => {
    if (isSettled) return;
    const timer = setTimeout(() => setSettled(errors), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [errors, isSettled]);

  const worthShowing = Object.entries(errors).filter(
    ([field, message]) => message === settled[field] && (reviewed || typed?.[field] !== ''),
  );
  return { shown: Object.fromEntries(worthShowing), settle };
}
