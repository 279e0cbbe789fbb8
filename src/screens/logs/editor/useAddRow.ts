import { showToast } from '../../../components/overlay/toasts';
import { rowLimitProblem } from '../../../rules/form/formReview';
import { withRow, type RowOf } from '../../../rules/form/rowEditing';
import { useEditor } from './editorContext';

/** Adds a row at the end of its section and puts the cursor in that field of it, unless the section is full. */
export function useAddRow<Section extends 'minerals' | 'issues'>(
  section: Section,
  field: keyof RowOf<Section> & string,
): (row: RowOf<Section>) => void {
  const editor = useEditor();
  return (row) => {
    const problem = rowLimitProblem(section, (editor.form()?.[section].length ?? 0) + 1);
    if (problem) return showToast(problem, { tone: 'danger' });
    editor.edit((form) => withRow(form, section, row));
    editor.goTo({ section, rowId: row.id, field });
  };
}
