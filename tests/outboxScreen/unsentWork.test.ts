import { expect, test } from 'vitest';

import { syncBanner } from '../../src/outbox/syncBanner';
import { unsentWork } from '../../src/outbox/unsentWork';
import { outboxHeadline } from '../../src/screens/outbox/outboxWords';

const failure = { cause: 'refused', message: 'No' };
const submit = (logId, more) => ({ kind: 'submit', logId, ...more });
const email = (logId, more) => ({ kind: 'email', logId, ...more });
const OFFLINE = { connected: false, reachable: true, needsSignIn: false, uploads: {} };

test.each([
  [[], {}, 'Offline — nothing waiting', 'Nothing is waiting'],
  [[submit('a'), email('a')], {}, 'Offline — 1 submission waiting', '1 submission has not gone yet'],
  [[email('a')], {}, 'Offline — 1 email waiting', '1 email has not gone yet'],
  [[{ kind: 'repair' }, { kind: 'repair' }], {}, 'Offline — 2 repairs waiting', '2 repairs have not gone yet'],
  [
    [{ kind: 'delete' }, email('a', { draft: {} }), submit('a'), submit('b')],
    {},
    'Offline — 2 submissions, 1 email and 1 deletion waiting',
    '2 submissions, 1 email and 1 deletion have not gone yet',
  ],
  [[submit('a', { failure }), email('a')], {}, '1 submission failed — tap to fix', '1 submission needs your decision'],
  [
    [submit('a', { failure }), submit('b')],
    {},
    'Offline — 1 submission waiting, 1 submission failed',
    '1 submission needs your decision',
  ],
  [[], { settings: true }, 'Offline — changes to settings waiting', 'Changes to settings have not gone yet'],
  [[submit('a')], { people: true }, 'Offline — 1 submission waiting', '1 submission has not gone yet'],
])('the strip and the Outbox say the same of %j and %j', (items, changes, strip, title) => {
  const work = unsentWork(items, changes);
  expect([syncBanner(work, OFFLINE).text, outboxHeadline(work).title]).toEqual([strip, title]);
});

test('the Outbox names all that its title leaves out', () => {
  const work = unsentWork([submit('a', { failure }), submit('b'), email('b')], { settings: true, people: true });
  expect(outboxHeadline(work).hint).toContain(
    'Also waiting: 1 submission, 1 email that goes with its log, changes to settings, roster or schedule.',
  );
});

test('a failure stays on the strip while something else is being sent, or waits for sign-in', () => {
  const work = unsentWork([email('a', { failure }), submit('b')], {});
  const online = { ...OFFLINE, connected: true };
  expect(syncBanner(work, { ...online, sendingItemId: 'b' })).toMatchObject({
    text: 'Sending — 1 submission to go, 1 email failed',
    alarming: true,
  });
  expect(syncBanner(work, { ...online, needsSignIn: true }).text).toBe(
    'Sign in to send — 1 submission waiting, 1 email failed',
  );
});
