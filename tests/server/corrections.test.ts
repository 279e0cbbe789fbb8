import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';

import { pdfText, sheetRows } from '../support/readReports';
import { shiftLog } from '../support/reportSamples';
import { emailOf, OFFICE, openMailRoom } from './mailRoom';

const BOSS = 'boss@mine.example';
const SUBJECT = 'Daily log – West Portal – 2027-01-05';

async function openOffice() {
  const room = await openMailRoom();
  /** Gives the message that arrived. */
  async function email(log, more) {
    room.clock.time += 1000;
    expect((await room.post(emailOf(log, more))).statusCode).toBe(200);
    return room.inbox.messages.at(-1);
  }
  const revise = (log, changes) => room.submit({ ...log, revision: log.revision + 1, ...changes });
  return { ...room, email, revise };
}

test('a correction says so in its subject, body, PDF and file names, and lists old and new', async () => {
  const { submit, email, revise } = await openOffice();
  const first = await submit(shiftLog({ filedBy: 'Sam Okoro' }));
  const original = await email(first);
  expect(`${original.subject} ${original.text}`).not.toContain('Correction');

  const crew = [{ ...first.crew[0], end: '04:30' }, first.crew[1]];
  const message = await email(await revise(first, { date: '2027-01-04', site: 'East Portal', crew }));
  expect(message.subject).toBe(`Correction: ${SUBJECT}`);
  expect(message.text).toContain('replaces revision 1, submitted Wed 6 Jan 2027, 06:41 (UTC) by Sam Okoro');
  expect(message.text).toContain('Site\n  Was: West Portal\n  Now: East Portal');
  expect(message.text).toContain('Date\n  Was: Tue 5 Jan 2027\n  Now: Mon 4 Jan 2027');
  expect(message.text).toContain('Total hours\n  Was: 14.75\n  Now: 12.75');

  const [pdf, workbook] = message.attachments;
  expect(pdf.filename).toBe('East-Portal_2027-01-04_Night_Correction_rev2.pdf');
  expect(workbook.filename).toBe('East-Portal_2027-01-04_Night_Correction_rev2.xlsx');
  expect(await pdfText(pdf.content)).toMatch(/log – Correction .*What changed .*Site West Portal East Portal/);
  const { Changes } = await sheetRows(workbook.content);
  expect(Changes[1].slice(1, 4)).toEqual(['Site', 'West Portal', 'East Portal']);
});

test('changes are counted from the oldest version that any recipient last had', async () => {
  const { submit, email, revise } = await openOffice();
  const first = await submit(shiftLog({ notes: 'One' }));
  await email(first, { recipients: [OFFICE, BOSS] });
  const second = await revise(first, { notes: 'Two' });
  await email(second);
  const unsent = await revise(second, { notes: 'Three' });
  const last = await revise(unsent, { notes: 'Four' });

  expect((await email(last)).text).toContain('Was: Two\n  Now: Four');
  expect((await email(last, { recipients: [OFFICE, BOSS] })).text).toContain('Was: One\n  Now: Four');
});

test('sent again, a correction is still one, and the first revision never is', async () => {
  const { submit, email, revise } = await openOffice();
  const first = await submit();
  const second = await revise(first, { notes: 'Two' });
  await email(second);
  expect((await email(second)).text).toContain('Was: Fan 3 restarted.\n  Now: Two');
  expect((await email(first, { revision: 1 })).subject).toBe(SUBJECT);
});

test("a log that took another's place names it, and lists only the real differences", async () => {
  const { sam, submit, email, revise } = await openOffice();
  const theirs = await revise(await submit(), { filedBy: 'Ana Ruiz' });
  await email(theirs);
  const mine = shiftLog({ notes: 'Fan 2 restarted.' });
  expect((await sam.put(mine, `replaces=${theirs.id}&replacesRevision=2`)).statusCode).toBe(200);

  const message = await email(mine);
  expect(message.subject).toBe(`Correction: ${SUBJECT}`);
  expect(message.text).toMatch(
    /replaces another log of this shift \(its revision 2\).* by Ana Ruiz\. Changed: notes\./,
  );
  expect((await email(await submit(shiftLog({ shift: 'day' })))).subject).toBe(SUBJECT);
});

test.each(['mine', 'theirs'])(
  "a log that moved onto another's shift says that it replaces both, when %s was emailed last",
  async (last) => {
    const { sam, submit, email, revise } = await openOffice();
    const mine = await submit(shiftLog({ site: 'East Portal' }));
    const theirs = await submit(shiftLog({ filedBy: 'Ana Ruiz' }));
    for (const log of last === 'mine' ? [theirs, mine] : [mine, theirs]) await email(log);
    const moved = { ...mine, revision: 2, site: 'West Portal' };
    expect((await sam.put(moved, `replaces=${theirs.id}&replacesRevision=1`)).statusCode).toBe(200);

    const { text } = await email(moved);
    expect(text).toMatch(/replaces revision 1, .* Changed: site\. It also replaces another log .* by Ana Ruiz\./);
    expect(text).toContain('Site\n  Was: East Portal\n  Now: West Portal');
    expect((await email(await revise(moved, { notes: 'Later' }))).text).not.toContain('another log');
  },
);

test('an advance copy is a correction of the log that it will replace, and can itself be corrected', async () => {
  const { submit, email } = await openOffice();
  const theirs = await submit(shiftLog({ notes: 'Theirs' }));
  await email(theirs);
  const log = shiftLog({ notes: 'Mine' });
  const terms = { replaces: theirs.id, replacesRevision: 1 };
  const ahead = (some) => ({ advance: { log: some, terms, toFollow: [] } });
  expect((await email(log, ahead(log))).text).toContain('Was: Theirs\n  Now: Mine');
  expect((await email(log, ahead({ ...log, revision: 2, notes: 'Mended' }))).text).toContain(
    'Was: Mine\n  Now: Mended',
  );
});

test('a draft is never called a correction, nor is the log that follows it', async () => {
  const { submit, email } = await openOffice();
  const log = shiftLog();
  expect((await email(log, { draft: { ...log, notes: 'Early' } })).subject).toBe(`DRAFT: ${SUBJECT}`);
  expect((await email(await submit(log))).subject).toBe(SUBJECT);
  const next = await email(log, { draft: { ...log, revision: 2 }, subject: 'draft: typed so' });
  expect(next.subject).toBe('draft: typed so');
  expect(next.text).not.toContain('Correction');
});

test("another account's log of the same shift is nothing to correct", async () => {
  const { server, sam, submit, post, inbox } = await openOffice();
  const theirs = await submit();
  await sam.put(shiftLog(), `replaces=${theirs.id}&replacesRevision=1`);
  const kofi = await server.addAccount('kofi@other.example');
  const log = { ...theirs, id: randomUUID() };
  await kofi.put(log);
  await post(emailOf(log), kofi);
  expect(inbox.messages[0].subject).toBe(SUBJECT);
});
