import type { RowSection } from './formReview';
import type { LogForm } from './logForm';

export type RowOf<Section extends RowSection> = LogForm[Section][number];

export function rowsOf<Section extends RowSection>(form: LogForm, section: Section): readonly RowOf<Section>[] {
  return form[section];
}

export function findRow<Section extends RowSection>(
  form: LogForm,
  section: Section,
  rowId: string,
): RowOf<Section> | undefined {
  return rowsOf(form, section).find((row) => row.id === rowId);
}

/** Leaves every other row the same object, so that only this one is drawn again. */
export function changeRow<Section extends RowSection>(
  form: LogForm,
  section: Section,
  rowId: string,
  changes: Partial<RowOf<Section>>,
): LogForm {
  return { ...form, [section]: rowsOf(form, section).map((row) => (row.id === rowId ? { ...row, ...changes } : row)) };
}

export function withoutRow(form: LogForm, section: RowSection, rowId: string): LogForm {
  return { ...form, [section]: rowsOf(form, section).filter((row) => row.id !== rowId) };
}

/** Puts the row at that position, or last. A row that is already there is not put in twice. */
export function withRow<Section extends RowSection>(
  form: LogForm,
  section: Section,
  row: RowOf<Section>,
  position: number = form[section].length,
): LogForm {
  if (findRow(form, section, row.id)) return form;
  const rows = rowsOf(form, section);
  return { ...form, [section]: [...rows.slice(0, position), row, ...rows.slice(position)] };
}
