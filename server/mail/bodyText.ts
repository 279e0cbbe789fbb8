import type { Fact } from '../../src/rules/report/text';
import type { Body, BodyIssue, BodySection, FileLink } from './body';

const factLine = ({ label, value }: Fact): string => `${label}: ${value}`;

function fileLine({ label, note, url }: FileLink): string {
  if (!url) return `${label} ${note}`;
  return `${label}${note && ` (${note})`}: ${url}`;
}

function issueLines({ title, state, grading, description, actions, files, omission }: BodyIssue): string[] {
  const lead = state ? `[${state.text.toUpperCase()}] ${title}` : title;
  return [lead, grading, description, ...actions.map(factLine), ...files.map(fileLine), omission];
}

function sectionPassages({ heading, text = '', issues = [], changes = [] }: BodySection): string[][] {
  const [first = [], ...others] = [
    ...issues.map(issueLines),
    ...changes.map(({ what, was, now }) => [what, `  Was: ${was}`, `  Now: ${now}`]),
    [text],
  ];
  return [[heading.toUpperCase(), ...first], ...others];
}

/** The message for programs that show no HTML. */
export function bodyText({ banners, title, company, facts, figures, minerals, sections, closing }: Body): string {
  const passages = [
    banners.map(({ text }) => text),
    [title, company, ...[...facts, ...figures, ...minerals].map(factLine)],
    ...sections.flatMap(sectionPassages),
    closing,
  ];
  const written = passages.map((lines) => lines.filter(Boolean).join('\n'));
  return `${written.filter(Boolean).join('\n\n')}\n`;
}
