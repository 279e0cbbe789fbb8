import { expect, test } from 'vitest';

import { createAccount } from '../../server/services/accounts';
import { hashPassword } from '../../server/services/passwords';
import { signInReplySchema } from '../../src/rules/api/wire';
import { callsOf } from '../support/testServer';
import { DAY, outcome, setUp, signInAt } from './support';

const signIn = (server, email, password) =>
  server.app.inject({ method: 'POST', url: '/auth/login', payload: { email, password } });

test('sign-in takes the email in any case, and a password however its accents were composed', async () => {
  const { server } = await setUp();
  const user = await createAccount(server.context, ' Jose@Mine.example', await hashPassword('contraseña 1'));
  const reply = await signIn(server, '  JOSE@mine.EXAMPLE\u00a0', 'contraseña 1'.normalize('NFD'));
  const { token } = signInReplySchema.parse(reply.json());
  expect(reply.json()).toEqual({ token, user: { ...user, email: 'jose@mine.example' } });
  expect((await callsOf(server.app, token).call('GET', '/me')).json()).toEqual(user);
});

test('a wrong password, an unknown email and a nonsensical one get the same reply', async () => {
  const { server, ana } = await setUp();
  const replies = await Promise.all(
    [ana.email, 'nobody@mine.example', '\0\ud800'].map((email) => signIn(server, email, 'wrong')),
  );
  expect(replies.map(outcome)).toEqual(Array(3).fill('401 unauthorized'));
  expect(new Set(replies.map((reply) => reply.body)).size).toBe(1);
});

test.each(['known', 'unknown'])('ten wrong passwords lock one %s email for 15 minutes, and no other', async (kind) => {
  const { server, clock, ana } = await setUp();
  const email = kind === 'known' ? (await server.addAccount()).email : 'nobody@mine.example';
  const guesses = await Promise.all(Array.from({ length: 14 }, (_, n) => signIn(server, email, `guess ${n}`)));
  expect(guesses.filter((reply) => reply.statusCode === 401)).toHaveLength(10);

  const locked = await signIn(server, email.toUpperCase(), ana.password);
  expect([outcome(locked), locked.headers['retry-after']]).toEqual(['429 rate_limited', '900']);
  expect(locked.json().error.message).toContain('15 minutes');
  expect(outcome(await signIn(server, ana.email, ana.password))).toBe('200');

  clock.time += 900_000;
  expect((await signIn(server, email, ana.password)).statusCode).toBe(kind === 'known' ? 200 : 401);
});

test('a lock-out does not outlast a clock that is set back, and leaves open sessions alone', async () => {
  const { server, clock, ana } = await setUp();
  for (let n = 0; n < 10; n++) await signIn(server, ana.email, 'wrong');
  expect(outcome(await ana.call('GET', '/me'))).toBe('200');
  clock.time -= 365 * DAY;
  expect(outcome(await signIn(server, ana.email, ana.password))).toBe('200');
});

test('many right sign-ins at once are no lock-out', async () => {
  const { server, ana } = await setUp();
  const replies = await Promise.all(Array.from({ length: 30 }, () => signIn(server, ana.email, ana.password)));
  expect(replies.map(outcome)).toEqual(Array(30).fill('200'));
});

test('a session lasts while it is used, and ends after 180 idle days', async () => {
  const { clock, ana } = await setUp();
  for (let n = 0; n < 4; n++) {
    clock.time += 170 * DAY;
    expect(outcome(await ana.call('GET', '/me'))).toBe('200');
  }
  clock.time += 180 * DAY;
  expect(outcome(await ana.call('GET', '/me'))).toBe('401 unauthorized');
});

test('sign-out ends that session only, and can be repeated', async () => {
  const { server, ana } = await setUp();
  const otherPhone = callsOf(server.app, (await signIn(server, ana.email, ana.password)).json().token);
  for (const type of ['application/json', 'application/x-www-form-urlencoded']) {
    expect((await ana.call('POST', '/auth/logout', '', { 'content-type': type })).json()).toEqual({ ok: true });
  }
  expect(outcome(await ana.call('GET', '/me'))).toBe('401 unauthorized');
  expect(outcome(await otherPhone.call('GET', '/me'))).toBe('200');
});

test('neither passwords nor tokens are stored', async () => {
  const { server, ana } = await setUp();
  const rows = await Promise.all(
    ['accounts', 'sessions'].map((table) => server.context.db.selectFrom(table).selectAll().execute()),
  );
  expect(JSON.stringify(rows)).toContain(ana.user.id);
  for (const secret of [ana.password, ana.token]) expect(JSON.stringify(rows)).not.toContain(secret);
});

test('PATCH /me changes only the fields sent, never id or email, and loses none sent at once', async () => {
  const { ana } = await setUp();
  const changes = { companyName: 'Minas \0 \ud83d S.A.', adsRemoved: true, defaultRecipients: ['office@mine.example'] };
  const fields = Object.entries({ ...changes, id: 'other', email: 'other@mine.example' });
  await Promise.all(fields.map(([field, value]) => ana.call('PATCH', '/me', { [field]: value })));
  expect((await ana.call('GET', '/me')).json()).toEqual({ ...ana.user, ...changes });

  const refused = await ana.call('PATCH', '/me', { defaultRecipients: ['office'] });
  expect([outcome(refused), refused.json().error.message]).toEqual([
    '422 invalid',
    'defaultRecipients[0]: "office" is not an email address',
  ]);
});

test('changing the password ends the other sessions, keeps this one, and can be repeated', async () => {
  const { server, ana } = await setUp();
  const url = await server.listen();
  const { token } = await (await signInAt(url, ana.email, ana.password)).json();
  const otherPhone = async () => outcome(await ana.call('GET', '/me', undefined, { authorization: `Bearer ${token}` }));
  const change = async (currentPassword, newPassword) =>
    outcome(await ana.call('POST', '/auth/password', { currentPassword, newPassword }));

  expect([await change('a wrong guess', 'a new phrase'), await change(ana.password, 'short')]).toEqual([
    '422 invalid',
    '422 invalid',
  ]);
  expect(await otherPhone()).toBe('200');

  expect([await change(ana.password, 'a new phrase'), await change(ana.password, 'a new phrase')]).toEqual([
    '200',
    '200',
  ]);
  expect([await otherPhone(), outcome(await ana.call('GET', '/me'))]).toEqual(['401 unauthorized', '200']);
  expect((await signInAt(url, ana.email, ana.password)).status).toBe(401);
  expect((await signInAt(url, ana.email, 'a new phrase')).status).toBe(200);
});

test('a shorter subscription, bought on a phone that was out of date, does not replace a longer one', async () => {
  const { ana } = await setUp();
  const yearly = { subscription: 'yearly', subscriptionExpiresAt: '2028-01-06T00:00:00.000Z' };
  const monthly = { subscription: 'monthly', subscriptionExpiresAt: '2027-02-06T00:00:00.000Z' };
  await ana.call('PATCH', '/me', yearly);
  const user = (await ana.call('PATCH', '/me', { ...monthly, companyName: 'Ridge' })).json();
  expect(user).toMatchObject({ ...yearly, companyName: 'Ridge' });
});
