import type { RowSection } from '../../../rules/form/formReview';
import { changeRow, findRow, rowsOf, withoutRow, withRow, type RowOf } from '../../../rules/form/rowEditing';
import { useEditor } from './editorContext';
import { offerUndoOfRemoval } from './undo';

type RowActions<Section extends RowSection> = {
  change: (changes: Partial<RowOf<Section>>) => void;
  /** `name` is what the toast calls the row. */
  remove: (name: string) => void;
};

export function useRowActions<Section extends RowSection>(section: Section, rowId: string): RowActions<Section> {
  const editor = useEditor();
  return {
    change: (changes) => editor.edit((form) => changeRow(form, section, rowId, changes)),
    remove(name) {
      const before = editor.form();
      const row = before && findRow(before, section, rowId);
      if (!row) return;
      const position = rowsOf(before, section).indexOf(row);
      editor.edit((form) => withoutRow(form, section, rowId));
      offerUndoOfRemoval(editor, name, (form) => withRow(form, section, row, position));
    },
  };
}
