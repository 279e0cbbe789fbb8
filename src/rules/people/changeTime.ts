// Phones' clocks can be wrong by any amount, so changes are ranked by the server's.

/** Below this, a change's time is the date of the log that it was rebuilt from, so any edit outranks it. */
export const EARLIEST_EDIT = 100_000_000;

export function rebuiltAt(logDate: string): number {
  return Number(logDate.replace(/-/g, ''));
}

/** What both clocks read when the server answered. */
export type Contact = { serverAt: number; phoneAt: number };

export function clockErrorOf({ serverAt, phoneAt }: Contact): number {
  return phoneAt - serverAt;
}

/**
 * When, by the server's clock, an edit was made that the phone dates `editedAt`. It fell between two contacts. If the
 * phone's clock was changed in that time, only its error on the edit's side of the change gives a time between them.
 */
export function serverTimeOf(editedAt: number, before: Contact | undefined, after: Contact): number {
  const earliest = before?.serverAt ?? EARLIEST_EDIT;
  const readings = [after, before ?? after].map((contact) => editedAt - clockErrorOf(contact));
  const possible = readings.find((time) => time >= earliest && time <= after.serverAt);
  return Math.round(possible ?? Math.min(Math.max(editedAt - clockErrorOf(after), earliest), after.serverAt));
}
