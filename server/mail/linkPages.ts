import { SHIFT_NAMES, type MediaKind } from '../../src/rules/log/vocabulary';
import { dotted, escapeHtml } from '../../src/rules/report/text';
import { formatDay } from '../../src/rules/values/calendar';
import { LIMITS } from '../../src/rules/values/limits';
import type { LinkState, LinkSubject } from './links';

// What a link shows in place of its file. The reader has no app, only a browser.

export type PageName = Exclude<LinkState['state'], 'ready'> | 'incomplete';
type Wording = { status: number; title: string; advice: string };

const FILE_NOUNS: Record<MediaKind, string> = { photo: 'photo', video: 'video', audio: 'recording' };

function wordingOf(name: PageName, subject: LinkSubject | undefined): Wording {
  const file = subject ? FILE_NOUNS[subject.kind] : 'file';
  const days = `${LIMITS.linkDays} days`;
  const wordings: Record<PageName, Wording> = {
    incomplete: {
      status: 404,
      title: 'This link is not complete',
      advice: 'Open it from the email again, or copy the whole address.',
    },
    to_follow: {
      status: 202,
      title: `This ${file} is to follow`,
      advice:
        `It is still on the supervisor’s phone, and needs a better connection than the email did. This link opens it ` +
        `once it arrives, and for ${days} after. If it does not come, reply to the email to ask.`,
    },
    withdrawn: {
      status: 410,
      title: `The log was filed without this ${file}`,
      advice:
        'It had not arrived when the email was sent, and has not since. Reply to the email to ask the supervisor.',
    },
    lost: {
      status: 410,
      title: `The server has lost this ${file}`,
      advice: 'A phone that still has it sends it again by itself. Try later, or reply to the email to ask.',
    },
    expired: {
      status: 410,
      title: 'This link has expired',
      advice:
        `Links stop working after ${days}${subject ? '' : ', or when the log is deleted'}. ` +
        'Reply to the email to ask the supervisor to send it again.',
    },
  };
  return wordings[name];
}

export function linkPage(name: PageName, subject?: LinkSubject): { status: number; html: string } {
  const { status, title, advice } = wordingOf(name, subject);
  const log = subject && dotted(subject.site, formatDay(subject.date), `${SHIFT_NAMES[subject.shift]} shift`);
  const html = `<!DOCTYPE html>
<html lang="en">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>${title}</title>
<main style="max-width:32em;margin:15vh auto;padding:0 20px;font:18px/1.5 system-ui,sans-serif;overflow-wrap:anywhere">
<h1 style="line-height:1.2">${title}</h1>
${log ? `<p style="padding-left:12px;border-left:4px solid #e0a83a">Daily log<br><b><bdi>${escapeHtml(log)}</bdi></b></p>` : ''}
<p>${advice}</p>
</main>
</html>`;
  return { status, html };
}
