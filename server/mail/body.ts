import type { Change } from '../../src/rules/report/changes';
import { shiftLine, type Report, type ReportSection } from '../../src/rules/report/content';
import type { Evidence, ReportIssue } from '../../src/rules/report/issues';
import { formatMoment } from '../../src/rules/report/mineClock';
import type { ReportSource } from '../../src/rules/report/source';
import { mineralFigures } from '../../src/rules/report/tables';
import { dotted, shortened, type Fact } from '../../src/rules/report/text';
import { LIMITS } from '../../src/rules/values/limits';
import { plural } from '../../src/utils/plural';

/** Addresses by attachment id. */
export type MediaLinks = { urls: ReadonlyMap<string, string>; expiresAt: Date };

export type FileLink = { label: string; note: string; url?: string };
export type BodyIssue = Omit<ReportIssue, 'evidence'> & { files: FileLink[] };
export type BodySection = { heading: string; text?: string; issues?: BodyIssue[]; changes?: Change[] };

/** What the message says. It has every issue of the shift, but leaves the tables and the longest texts to the PDF. */
export type Body = Omit<Report, 'sections'> & { minerals: Fact[]; sections: BodySection[]; closing: string[] };

// Mail programs cut a long message off.
const TITLE_LENGTH = 200;
const PASSAGE_LENGTH = 600;
const NOTES_LENGTH = 3000;
const MOST_MINERALS = 8;
const MOST_CHANGES = 30;
const MOST_LETTERS_NAMED = 20;

function cut(text: string, most: number): string {
  const start = shortened(text, most);
  return start === text ? text : `${start} (The PDF has the rest.)`;
}

function fileLink({ id, label, taken, isToFollow }: Evidence, { urls }: MediaLinks): FileLink {
  const url = urls.get(id);
  if (!url) return { label, note: 'is no longer on the server.' };
  return { label, url, note: dotted(isToFollow && 'to follow', taken) };
}

function bodyIssue({ evidence, ...issue }: ReportIssue, links: MediaLinks): BodyIssue {
  return {
    ...issue,
    title: shortened(issue.title, TITLE_LENGTH),
    description: cut(issue.description, PASSAGE_LENGTH),
    actions: issue.actions.map(({ label, value }) => ({ label, value: cut(value, PASSAGE_LENGTH) })),
    files: evidence.map((file) => fileLink(file, links)),
  };
}

function bodySections(section: ReportSection, links: MediaLinks): BodySection[] {
  const { heading } = section;
  if ('table' in section) return [];
  if ('issues' in section) return [{ heading, issues: section.issues.map((issue) => bodyIssue(issue, links)) }];
  if ('text' in section) return [{ heading, text: cut(section.text, NOTES_LENGTH) }];
  const more = section.changes.length - MOST_CHANGES;
  const text = more > 0 ? `The PDF lists ${plural(more, 'more change')}.` : undefined;
  return [{ heading, changes: section.changes.slice(0, MOST_CHANGES), text }];
}

function closingOf({ log, toFollow = [] }: ReportSource, { urls, expiresAt }: MediaLinks): string[] {
  const until = formatMoment(expiresAt, log.utcOffsetMinutes);
  return [
    'The full log is in the attached PDF. Reply to reach the supervisor.',
    urls.size > toFollow.length && `The links need no sign-in, and work until ${until}.`,
    toFollow.length > 0 &&
      `A link marked "to follow" works once its file arrives, and for ${LIMITS.linkDays} days after.`,
  ].filter((line) => line !== false);
}

export function bodyOf(source: ReportSource, report: Report, links: MediaLinks): Body {
  const minerals = mineralFigures(source.log.minerals);
  const more = minerals.splice(MOST_MINERALS).length;
  return {
    ...report,
    caption: shiftLine(source.log),
    minerals: more > 0 ? [...minerals, { label: 'More in the PDF', value: String(more) }] : minerals,
    sections: report.sections.flatMap((section) => bodySections(section, links)),
    closing: closingOf(source, links),
  };
}

export function withMissingLetters(body: Body, missing: readonly string[]): Body {
  if (missing.length === 0) return body;
  const letters = missing.slice(0, MOST_LETTERS_NAMED).join(' ') + (missing.length > MOST_LETTERS_NAMED ? ' …' : '');
  const text = `The PDF has no font for ${plural(missing.length, 'letter')} in this log, and shows a box for each: ${letters}`;
  return { ...body, banners: [...body.banners, { text, tone: 'warning' }] };
}
