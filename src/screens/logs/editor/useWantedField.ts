import { useEffect, useRef, type RefObject } from 'react';
import type { TextInput } from 'react-native';

import { useEditor, useView } from './editorContext';

// A sheet that is closing hands the focus back to the button that opened it.
const AFTER_SHEET_MS = 60;

/** A ref for a field, which takes the cursor when the editor is sent to it. */
export function useWantedField(field: string, rowId?: string): RefObject<TextInput | null> {
  const { view } = useEditor();
  const input = useRef<TextInput>(null);
  const isWanted = useView(({ wantedField }) => wantedField?.field === field && wantedField.rowId === rowId);
  useEffect(() => {
    if (!isWanted) return;
    const timer = setTimeout(() => {
      input.current?.focus();
      view.setState({ wantedField: undefined });
    }, AFTER_SHEET_MS);
    return () => clearTimeout(timer);
  }, [isWanted, view]);
  return input;
}
