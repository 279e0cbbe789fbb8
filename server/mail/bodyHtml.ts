import type { Change } from '../../src/rules/report/changes';
import { INK, TONES, type Banner } from '../../src/rules/report/ink';
import { escapeHtml, type Fact } from '../../src/rules/report/text';
import type { Body, BodyIssue, BodySection, FileLink } from './body';

// Mail programs keep inline styles and tables, and little else.

const FONT = "font:15px/1.45 -apple-system,'Segoe UI',Roboto,sans-serif;overflow-wrap:anywhere;word-break:break-word";
const CARD = `margin:0 0 8px;padding:12px;background:#fff;border:1px solid ${INK.rule};border-radius:8px`;
const FAINT = `color:${INK.faint}`;
const LABEL = `font-size:12px;font-weight:600;${FAINT}`;
const ON_BAND = { company: '#e0a83a', title: '#fff', caption: INK.rule };

/** The only way in for users' text, so all of it is escaped. */
function words(tag: string, text: string, style: string = ''): string {
  if (text === '') return '';
  return `<${tag} dir="auto"${style && ` style="${style}"`}>${escapeHtml(text).replaceAll('\n', '<br>')}</${tag}>`;
}

function box(style: string, ...parts: string[]): string {
  return `<div style="${style}">${parts.join('')}</div>\n`;
}

/** Each paragraph runs in the direction of its own script. */
function prose(text: string, style?: string): string {
  return (
    text &&
    text
      .split('\n')
      .map((line) => words('div', line, style) || '<br>')
      .join('')
  );
}

function table(rows: string[]): string {
  const body = rows.map((row) => `<tr>${row}</tr>`).join('');
  return `<table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="${FONT}">${body}</table>`;
}

function labelledRows(facts: readonly Fact[], labelWidth: number): string {
  const labelStyle = `width:${labelWidth}px;padding:2px 0;vertical-align:top;${FAINT}`;
  return table(
    facts.map(({ label, value }) => `${words('td', label, labelStyle)}<td>${prose(value, 'text-align:left')}</td>`),
  );
}

function bannerHtml({ text, tone }: Banner, place: number): string {
  const { ink, tint } = TONES[tone];
  const type = place === 0 ? 'font-size:18px;font-weight:800' : 'font-size:14px';
  return words('div', text, `margin:0 0 8px;padding:12px;border-radius:8px;color:${ink};background:${tint};${type}`);
}

function figureCell({ label, value }: Fact): string {
  const figure = words('div', value, 'font-size:20px;font-weight:800;white-space:nowrap');
  return `<td align="center" width="25%" valign="top">${figure}${words('div', label, LABEL)}</td>`;
}

function fileHtml({ label, note, url }: FileLink): string {
  if (!url) return words('div', `${label} ${note}`, `margin-top:6px;${FAINT}`);
  const { ink, tint } = TONES.accent;
  const style = `display:block;margin-top:8px;padding:12px;border-radius:8px;text-decoration:none;color:${ink};background:${tint}`;
  return `<a href="${escapeHtml(url)}" style="${style}">${words('strong', label, 'text-decoration:underline')} ${words('small', note)}</a>`;
}

function chipHtml({ text, tone }: Banner): string {
  const style = `padding:2px 6px;border-radius:4px;font-size:12px;color:#fff;background:${TONES[tone].ink}`;
  return `${words('b', text.toUpperCase(), style)} `;
}

function issueHtml({ title, tone, state, grading, description, actions, files, omission }: BodyIssue): string {
  const { ink } = TONES[tone];
  return box(
    `${CARD};border-left:4px solid ${ink}`,
    words('div', title, 'font-size:16px;font-weight:800'),
    box(`margin:4px 0;font-size:13px;color:${ink}`, state ? chipHtml(state) : '', escapeHtml(grading)),
    prose(description),
    ...actions.map(({ label, value }) => words('div', label, `margin-top:8px;${LABEL}`) + prose(value)),
    ...files.map(fileHtml),
    words('div', omission, `margin-top:6px;${FAINT}`),
  );
}

function changeHtml({ what, was, now }: Change, place: number): string {
  const rows = [
    { label: 'Was', value: was },
    { label: 'Now', value: now },
  ];
  const rule = place > 0 ? `margin-top:8px;padding-top:8px;border-top:1px solid ${INK.rule}` : '';
  return box(rule, words('b', what), labelledRows(rows, 44));
}

function totalRow({ label, value }: Fact): string {
  const amount = words('td', value, 'padding:2px 0;text-align:right;font-weight:800;white-space:nowrap');
  return `<td>${words('span', label)}</td>${amount}`;
}

function sectionHtml({ heading, text, issues = [], changes }: BodySection): string {
  return [
    words('h2', heading, 'margin:20px 0 8px;font-size:16px;font-weight:800'),
    ...issues.map(issueHtml),
    changes ? box(CARD, ...changes.map(changeHtml)) : '',
    text ? box(CARD, prose(text)) : '',
  ].join('');
}

/** One column, which fits a phone's mail app and stays narrow on a desk. */
export function bodyHtml(body: Body): string {
  const { title, company, caption, banners, facts, figures, minerals, sections, closing } = body;
  const band = box(
    `padding:16px;background:${INK.band}`,
    words('div', company, `font-size:13px;font-weight:600;color:${ON_BAND.company}`),
    words('h1', title, `margin:0;font-size:20px;font-weight:800;color:${ON_BAND.title}`),
    words('div', caption, `font-size:14px;color:${ON_BAND.caption}`),
  );
  const page = box(
    'padding:12px',
    ...banners.map(bannerHtml),
    box(`${CARD};padding:10px 4px`, table([figures.map(figureCell).join('')])),
    minerals.length > 0 ? box(CARD, table(minerals.map(totalRow))) : '',
    ...sections.map(sectionHtml),
    box(`${CARD};margin-top:20px`, labelledRows(facts, 88)),
    ...closing.map((line) => words('p', line, `margin:8px 4px;font-size:13px;${FAINT}`)),
  );
  // An inbox shows the first words of a message beside its subject.
  const preview = words('div', banners[0]?.text ?? '', 'display:none');
  return `<!DOCTYPE html>
<html lang="en"><head><meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light only"></head>
<body style="margin:0;background:${INK.tint}">${preview}
${box(`max-width:600px;margin:0 auto;${FONT};color:${INK.text};background:${INK.tint}`, band, page)}</body></html>`;
}
