import type { Report, ReportSection } from '../../src/rules/report/content';
import { INK, TONES } from '../../src/rules/report/ink';
import type { ReportIssue } from '../../src/rules/report/issues';
import { evidenceOf, type ReportPhotos } from '../../src/rules/report/photos';
import { changeTable, type ReportTable } from '../../src/rules/report/tables';
import { breakable, TOO_LONG, type Words } from './longWords';
import { paragraphOf, proseSetter, type Paragraph, type ProseSetter } from './prose';

/** `photos` are the names of the pictures' files. */
type Makings = { photos: ReportPhotos; prose: ProseSetter };

// So few rows move to the next page together. A correction's rows may each be long.
const SHORT_TABLE = 5;

function issueData(issue: ReportIssue, { photos, prose }: Makings): object {
  const { tone, state, grading } = issue;
  return {
    tone,
    state,
    grading,
    title: prose(issue.title),
    description: prose(issue.description),
    actions: issue.actions.map(({ label, value }) => ({ label, value: prose(value) })),
    ...evidenceOf(issue, photos, 'Not shown here, only linked in the email'),
  };
}

/** Most of a table's many cells are bare strings, which the template sets fastest. */
function cellData(text: string): Words | Paragraph {
  const paragraph = paragraphOf(text, TOO_LONG.cell);
  return paragraph.rtl ? paragraph : paragraph.words;
}

function tableData({ columns, rows, totals }: ReportTable): object {
  const cellsOf = (some: string[][]): (Words | Paragraph)[] => some.flat().map(cellData);
  return { columns, cells: cellsOf(rows), totals: cellsOf(totals) };
}

function sectionData(section: ReportSection, makings: Makings): object {
  if ('table' in section) return { table: tableData(section.table), isShort: section.table.rows.length <= SHORT_TABLE };
  if ('changes' in section) return { table: tableData(changeTable(section.changes)), isShort: false };
  if ('issues' in section) return { issues: section.issues.map((issue) => issueData(issue, makings)) };
  return { text: makings.prose(section.text) };
}

/** What report.typ lays out. Long texts are cut once they have taken `textRoom` characters. */
export function pdfData(report: Report, photos: ReportPhotos, textRoom: number): object {
  const makings = { photos, prose: proseSetter(textRoom) };
  return {
    ink: INK,
    tones: TONES,
    name: report.name,
    title: report.title,
    company: breakable(report.company),
    caption: breakable(report.caption),
    banners: report.banners.map(({ text, tone }) => ({ words: breakable(text), tone })),
    facts: report.facts.map(({ label, value }) => ({ label, value: paragraphOf(value, TOO_LONG.fact) })),
    figures: report.figures,
    sections: report.sections.map((section) => ({ heading: section.heading, ...sectionData(section, makings) })),
  };
}
