import type { Content, ContentTable, CustomTableLayout, Style } from 'pdfmake/interfaces';

import { INK, type ReportSection } from '../../src/rules/report/content';
import type { ReportIssue } from '../../src/rules/report/issues';
import { evidenceOf, type IssueEvidence, type ReportPhotos } from '../../src/rules/report/photos';
import type { ReportTable } from '../../src/rules/report/tables';
import type { ProseSetter } from './prose';
import { typeset } from './typeset';

/** A4 within its margins, in points. */
export const PAGE_WIDTH = 515;

const CELL_PADDING = 4;
const PHOTO_GAP = 11;
const PHOTO_BOX: [number, number] = [(PAGE_WIDTH - PHOTO_GAP) / 2, 210];
// Text up to about a third of a page moves to the next page whole, with its heading.
const LINES_KEPT_TOGETHER = 18;
const ROWS_KEPT_TOGETHER = 10;

const RULED: CustomTableLayout = {
  vLineWidth: () => 0,
  hLineWidth: (line) => (line > 1 ? 0.5 : 0),
  hLineColor: () => INK.rule,
  paddingLeft: () => CELL_PADDING,
  paddingRight: () => CELL_PADDING,
  paddingTop: () => 3,
  paddingBottom: () => 2,
};

function headingOf(text: string): Content {
  return { text, fontSize: 13, bold: true, margin: [0, 16, 0, 4] };
}

/** The heading is a header row, so that it is never left behind and is repeated on each page. */
function tableOf(heading: string, { columns, rows, totals }: ReportTable): ContentTable {
  const widths = columns.map(({ share }) => share * PAGE_WIDTH - 2 * CELL_PADDING);
  const cellsOf = (row: string[], style: Style = {}): Content[] =>
    row.map((text, column) =>
      typeset(text, widths[column] ?? 0, { ...style, alignment: columns[column]?.isNumeric ? 'right' : 'left' }),
    );
  const names = columns.map(({ name }) => name);
  return {
    layout: RULED,
    unbreakable: rows.length + totals.length <= ROWS_KEPT_TOGETHER,
    table: {
      widths,
      headerRows: 2,
      keepWithHeaderRows: 1,
      dontBreakRows: true,
      body: [
        [
          { stack: [headingOf(heading)], colSpan: columns.length, margin: [-CELL_PADDING, -3, 0, 0] },
          ...names.slice(1),
        ],
        cellsOf(names, { bold: true, fillColor: INK.tint }),
        ...rows.map((row) => cellsOf(row)),
        ...totals.map((row) => cellsOf(row, { bold: true })),
      ],
    },
  };
}

function pictureRows(pictures: IssueEvidence['pictures']): Content[] {
  const cells = pictures.map(({ label, uri }) => ({
    width: PHOTO_BOX[0],
    stack: [
      { image: uri, fit: PHOTO_BOX },
      { text: label, fontSize: 8, color: INK.faint, marginTop: 2 },
    ],
  }));
  return Array.from({ length: Math.ceil(cells.length / 2) }, (_, row) => ({
    columns: cells.slice(2 * row, 2 * row + 2),
    columnGap: PHOTO_GAP,
    unbreakable: true,
    marginTop: 6,
  }));
}

function keptTogether(parts: Content[], lines: number): Content {
  return { stack: parts, unbreakable: lines <= LINES_KEPT_TOGETHER };
}

function issueOf(issue: ReportIssue, photos: ReportPhotos, prose: ProseSetter, lead: Content[]): Content {
  const { pictures, remarks } = evidenceOf(issue, photos, 'Not shown here, only linked in the email');
  const passages = [
    prose(issue.title, { bold: true, fontSize: 11, marginTop: 4 }),
    typeset(issue.grading, PAGE_WIDTH, { color: issue.isViolation ? INK.alarm : INK.faint, bold: issue.isViolation }),
    ...(issue.description ? [prose(issue.description, { marginTop: 2 })] : []),
    ...remarks.map((remark) => typeset(remark, PAGE_WIDTH, { color: INK.faint, marginTop: 2 })),
  ];
  const lines = passages.reduce((count, passage) => count + passage.stack.length, 0);
  const rows = pictureRows(pictures);
  return {
    stack: [keptTogether([...lead, ...passages, ...rows.slice(0, 1)], lines), ...rows.slice(1)],
    marginBottom: 6,
  };
}

export function sectionOf(section: ReportSection, photos: ReportPhotos, prose: ProseSetter): Content {
  if ('table' in section) return tableOf(section.heading, section.table);
  const heading = headingOf(section.heading);
  if ('issues' in section)
    return section.issues.map((issue, place) => issueOf(issue, photos, prose, place ? [] : [heading]));
  const passage = prose(section.text);
  return keptTogether([heading, passage], passage.stack.length);
}
