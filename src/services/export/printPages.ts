import { cellText, type Sheet } from '../../rules/report/cells';
import type { Report, ReportSection } from '../../rules/report/content';
import { INK, TONES } from '../../rules/report/ink';
import type { ReportIssue } from '../../rules/report/issues';
import { evidenceOf, type ReportPhotos } from '../../rules/report/photos';
import { changeTable, type ReportTable } from '../../rules/report/tables';
import { escapeHtml } from '../../rules/report/text';

const TONE_STYLES = Object.entries(TONES).map(([tone, { ink, tint }]) => `.${tone} { --ink: ${ink}; --tint: ${tint} }`);

const STYLE = `
@page { margin: 12mm }
body { margin: 0; font: 10pt/1.35 system-ui, sans-serif; color: ${INK.text}; -webkit-print-color-adjust: exact }
body * { overflow-wrap: anywhere }
h1 { margin: 0 0 6pt; font-size: 22pt }
h2 { margin: 16pt 0 4pt; font-size: 13pt; break-after: avoid }
h3 { margin: 0; font-size: 11pt; break-after: avoid }
p { margin: 2pt 0; white-space: pre-line; unicode-bidi: plaintext }
.banner { margin: 4pt 0; padding: 5pt 7pt; border-radius: 4pt; color: var(--ink); background: var(--tint) }
h1 + .banner { font-size: 12pt; font-weight: bold }
.summary { display: flex; align-items: start; gap: 16pt; margin-top: 8pt }
.facts { flex: 1 }
.facts span { display: inline-block; width: 58pt }
.figures { display: grid; grid-template-columns: auto auto; gap: 6pt 20pt; text-align: right }
.figures b { display: block; font-size: 18pt }
.issue { margin-top: 8pt; padding-left: 8pt; border-left: 2.5pt solid var(--ink) }
.grading { color: var(--ink); break-after: avoid }
.state { margin-right: 6pt; padding: 1pt 4pt; border-radius: 2pt; color: white; background: var(--ink); text-transform: uppercase }
.state, h4 { font-size: 8pt }
h4 { margin: 5pt 0 0; color: ${INK.faint}; break-after: avoid }
table { width: 100%; border-collapse: collapse }
tr, figure { break-inside: avoid }
th, td { padding: 3pt 4pt; border-bottom: 0.5pt solid ${INK.rule}; text-align: left; vertical-align: top; white-space: pre-line }
td { unicode-bidi: plaintext }
th { background: ${INK.tint} }
.sheet { font-size: 7pt }
.sheet th, .sheet td { min-width: 4em; padding: 2pt }
.sheet th { overflow-wrap: normal }
.total { font-weight: bold }
.number { text-align: right }
td.number { white-space: nowrap }
.wide { font-size: 8pt }
.faint { color: ${INK.faint} }
${TONE_STYLES.join('\n')}
figure { display: inline-block; width: 48%; margin: 6pt 2% 0 0; vertical-align: top; font-size: 8pt }
img { display: block; max-width: 100%; max-height: 210pt }`;

/** The only way in for users' text, so all of it is escaped. */
function element(tag: string, text: string, attributes: string = ''): string {
  return `<${tag} ${attributes}>${escapeHtml(text)}</${tag}>`;
}

function page(title: string, body: string[]): string {
  return `<!DOCTYPE html><html><head><meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
${element('title', title)}<style>${STYLE}</style></head><body>${body.join('\n')}</body></html>`;
}

function tableHtml({ columns, rows, totals }: ReportTable, kind: string = ''): string {
  const alignment = (column: number): string => (columns[column]?.isNumeric ? 'class="number"' : '');
  const cells = (row: string[]): string => row.map((text, column) => element('td', text, alignment(column))).join('');
  const head = columns.map(({ name, share }, column) =>
    element('th', name, alignment(column) + (share ? ` style="width:${Math.round(share * 100)}%"` : '')),
  );
  const body = [
    ...rows.map((row) => `<tr>${cells(row)}</tr>`),
    ...totals.map((row) => `<tr class="total">${cells(row)}</tr>`),
  ];
  return `<table class="${kind}"><thead><tr>${head.join('')}</tr></thead><tbody>${body.join('\n')}</tbody></table>`;
}

function issueHtml(issue: ReportIssue, photos: ReportPhotos): string {
  const { pictures, remarks } = evidenceOf(issue, photos, 'Attached to the log, not shown here');
  const state = issue.state ? element('b', issue.state.text, `class="state ${issue.state.tone}"`) : '';
  const parts = [
    element('h3', issue.title, 'dir="auto"'),
    `<p class="grading">${state} ${element('span', issue.grading)}</p>`,
    element('p', issue.description),
    ...issue.actions.map(({ label, value }) => element('h4', label) + element('p', value)),
    ...remarks.map((remark) => element('p', remark, 'class="faint"')),
    ...pictures.map(
      ({ caption, uri }) => `<figure><img src="${uri}" alt="">${element('figcaption', caption)}</figure>`,
    ),
  ];
  return `<div class="issue ${issue.tone}">${parts.join('')}</div>`;
}

function sectionHtml(section: ReportSection, photos: ReportPhotos): string {
  if ('table' in section) return tableHtml(section.table, section.table.columns.length > 6 ? 'wide' : '');
  if ('changes' in section) return tableHtml(changeTable(section.changes));
  if ('issues' in section) return section.issues.map((issue) => issueHtml(issue, photos)).join('\n');
  return element('p', section.text);
}

export function reportPage(report: Report, photos: ReportPhotos): string {
  const facts = report.facts.map(
    ({ label, value }) => `<div>${element('span', label, 'class="faint"')} ${element('b', value, 'dir="auto"')}</div>`,
  );
  const figures = report.figures.map(
    ({ label, value }) => `<div>${element('b', value)}${element('span', label, 'class="faint"')}</div>`,
  );
  return page(report.name, [
    element('b', report.company, 'class="faint"'),
    element('h1', report.title),
    ...report.banners.map(({ text, tone }) => element('p', text, `class="banner ${tone}"`)),
    `<div class="summary"><div class="facts">${facts.join('')}</div><div class="figures">${figures.join('')}</div></div>`,
    ...report.sections.map((section) => element('h2', section.heading) + sectionHtml(section, photos)),
  ]);
}

/** The spreadsheet as it prints: neither system's printing takes an .xlsx file. */
export function sheetsPage(title: string, sheets: readonly Sheet[]): string {
  const tables = sheets.map(({ name, rows: cells }) => {
    const [header = [], ...rows] = cells.map((row) => row.map(cellText));
    const columns = header.map((heading) => ({ name: heading, share: 0 }));
    return element('h2', name) + tableHtml({ columns, rows, totals: [] }, 'sheet');
  });
  return page(title, tables);
}
