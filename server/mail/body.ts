import { INK, type Report, type ReportSection } from '../../src/rules/report/content';
import type { ReportIssue } from '../../src/rules/report/issues';
import { escapeHtml, shortened } from '../../src/rules/report/text';
import { plural } from '../../src/utils/plural';

/** Addresses by attachment id. */
export type MediaLinks = { urls: ReadonlyMap<string, string>; expiresAt: Date };

type Line = { text: string; style?: keyof typeof STYLES; url?: string };

// The PDF has every word; a long message is cut off by mail programs.
const TITLE_LENGTH = 200;
const DESCRIPTION_LENGTH = 600;

const STYLES = {
  heading: 'font-size:18px;font-weight:bold',
  alarm: `font-size:18px;font-weight:bold;color:${INK.alarm}`,
  title: 'font-weight:bold',
};

function issueLines(issue: ReportIssue, { urls }: MediaLinks): Line[] {
  return [
    { text: shortened(issue.title, TITLE_LENGTH), style: 'title' },
    { text: issue.grading },
    { text: shortened(issue.description, DESCRIPTION_LENGTH) },
    ...issue.evidence.map(({ id, label }) => {
      const url = urls.get(id);
      return url ? { text: label, url } : { text: `${label} is no longer on the server.` };
    }),
    { text: issue.omission },
  ];
}

function totalLines(section: ReportSection): Line[] {
  if (!('table' in section)) return [];
  return section.table.totals.map(([name, ...cells]) => ({ text: `${name}: ${cells.filter(Boolean).join(' ')}` }));
}

function passagesOf(report: Report, links: MediaLinks): Line[][] {
  const violations = report.issues.filter((issue) => issue.isViolation);
  const others = report.issues.filter((issue) => !issue.isViolation);
  const until = links.expiresAt.toUTCString().replace(/:\d\d GMT$/, ' UTC');
  const passages: Line[][] = [
    [
      violations.length > 0
        ? { text: plural(violations.length, 'safety violation'), style: 'alarm' }
        : { text: 'No safety violations', style: 'heading' },
      ...report.warnings.map((text): Line => ({ text, style: 'title' })),
    ],
    ...violations.map((issue) => issueLines(issue, links)),
    [
      { text: report.title, style: 'heading' },
      { text: report.company },
      ...report.facts.map(({ label, value }) => ({ text: `${label}: ${value}` })),
      ...report.sections.flatMap(totalLines),
    ],
    others.length > 0 ? [{ text: plural(others.length, 'other issue'), style: 'heading' }] : [],
    ...others.map((issue) => issueLines(issue, links)),
    [
      { text: 'The full log is in the attached PDF. Reply to reach the supervisor.' },
      { text: links.urls.size > 0 ? `The links need no sign-in, and work until ${until}.` : '' },
    ],
  ];
  return passages.map((lines) => lines.filter(({ text }) => text !== '')).filter((lines) => lines.length > 0);
}

function htmlLine({ text, style, url }: Line): string {
  const words = escapeHtml(text).replaceAll('\n', '<br>');
  if (url) return `<a href="${escapeHtml(url)}">${words}</a>`;
  return `<span dir="auto"${style ? ` style="${STYLES[style]}"` : ''}>${words}</span>`;
}

/** The same words as plain text and as HTML, violations first. */
export function bodyOf(report: Report, links: MediaLinks): { text: string; html: string } {
  const passages = passagesOf(report, links);
  const textLine = ({ text, url }: Line): string => (url ? `${text}: ${url}` : text);
  const paragraphs = passages.map((lines) => `<p>${lines.map(htmlLine).join('<br>\n')}</p>`);
  return {
    text: `${passages.map((lines) => lines.map(textLine).join('\n')).join('\n\n')}\n`,
    html: `<div style="font:15px/1.5 sans-serif;overflow-wrap:anywhere">\n${paragraphs.join('\n')}\n</div>`,
  };
}
