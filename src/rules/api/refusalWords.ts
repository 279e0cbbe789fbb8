import type { LogContent } from '../log/dailyLog';

// The server names the field at fault by its path, as in "minerals[0].quantity: …".
const FIELD_PATH = /^([a-z]\w*)(?:\[(\d+)\])?[\w.[\]]*: /;

const SECTIONS: Partial<Record<string, (log: LogContent, position: number) => (string | undefined)[]>> = {
  crew: (log, position) => ['Crew', log.crew[position]?.name],
  minerals: (log, position) => ['Minerals', log.minerals[position]?.mineral],
  issues: (log, position) => ['Issues', log.issues[position]?.title.slice(0, 60)],
  earlierIssues: (log, position) => ['Issues', log.earlierIssues?.[position]?.title.slice(0, 60)],
};

/** The server's reason for refusing a log, with the row called by the name that the user gave it. */
export function refusalInWords(message: string, log: LogContent): string {
  const [path, field = '', position] = FIELD_PATH.exec(message) ?? [];
  if (!path) return message;
  const place = (SECTIONS[field]?.(log, Number(position)) ?? []).filter(Boolean).join(' · ');
  return [place, message.slice(path.length)].filter(Boolean).join(': ');
}
