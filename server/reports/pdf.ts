import pdfmake from 'pdfmake';
import type { Content, TFontDictionary } from 'pdfmake/interfaces';

import { INK, type Report } from '../../src/rules/report/content';
import type { ReportPhotos } from '../../src/rules/report/photos';
import { reportFonts } from './fonts';
import { PAGE_WIDTH, sectionOf } from './pdfSections';
import { proseSetter } from './prose';
import { BODY_SIZE, typeset } from './typeset';

const MARGIN = 40;
const LABEL_WIDTH = 55;
const FIGURE_WIDTH = 70;
const PAGE_NUMBER_WIDTH = 80;

// Fonts and photos are handed over in memory, so nothing in a log can make it fetch or read anything.
pdfmake.setUrlAccessPolicy(() => false);
pdfmake.setLocalAccessPolicy(() => false);

function headOf({ title, company, warnings, facts, figures }: Report): Content {
  const valueWidth = PAGE_WIDTH - LABEL_WIDTH - figures.length * FIGURE_WIDTH;
  const factLines = facts.map(({ label, value }) => ({
    columns: [{ text: label, color: INK.faint, width: LABEL_WIDTH }, typeset(value, valueWidth, { bold: true })],
  }));
  const figureColumns = figures.map(({ label, value }) => ({
    width: FIGURE_WIDTH,
    alignment: 'right' as const,
    stack: [
      { text: value, fontSize: 16, bold: true, noWrap: true },
      { text: label, color: INK.faint },
    ],
  }));
  return [
    company ? typeset(company, PAGE_WIDTH, { fontSize: 12, bold: true, color: INK.faint }) : [],
    { text: title, fontSize: 22, bold: true },
    warnings.map((text) => ({ text, bold: true, color: INK.alarm })),
    { columns: [{ stack: factLines, width: LABEL_WIDTH + valueWidth }, ...figureColumns], marginTop: 8 },
  ];
}

export function pdfOf(report: Report, photos: ReportPhotos, madeAt: Date): Promise<Buffer> {
  // Its types name only paths and bytes, but it takes parsed fonts too.
  pdfmake.setFonts(reportFonts() as unknown as TFontDictionary);
  const prose = proseSetter(PAGE_WIDTH);
  const small = { fontSize: 8, color: INK.faint };
  return pdfmake
    .createPdf({
      info: { title: report.name, creationDate: madeAt },
      pageSize: 'A4',
      pageMargins: [MARGIN, MARGIN, MARGIN, MARGIN + 14],
      defaultStyle: { font: 'text', fontSize: BODY_SIZE, lineHeight: 1.15, color: INK.text },
      content: [headOf(report), ...report.sections.map((section) => sectionOf(section, photos, prose))],
      footer: (page, pages) => ({
        margin: [MARGIN, 12, MARGIN, 0],
        columns: [
          typeset(report.caption, PAGE_WIDTH - PAGE_NUMBER_WIDTH, small),
          { ...small, text: `Page ${page} of ${pages}`, alignment: 'right', width: PAGE_NUMBER_WIDTH },
        ],
      }),
    })
    .getBuffer();
}
