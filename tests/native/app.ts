import { afterAll, beforeAll, beforeEach, expect, jest } from '@jest/globals';
import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { blankIssue } from '../../src/rules/form/logForm';
import { runCommand, startServerProcess } from '../support/serverProcess';
import { forwardTo } from './fakes/network';
import { killApp, phone } from './fakes/phone';
import { until } from './until';

const LOGIN = { email: 'ana@mine.example', password: 'a long enough password' };

/** A module of the app as the current launch has it. */
export const appModule = (path) => jest.requireActual(`../../src/${path}`);

/** Who is signed in, in the current launch. */
let keeper;

/** Kills the app if it runs, starts it, and gives the account that it opens. */
export async function launch() {
  killApp();
  const starts = jest.spyOn(appModule('services/account/sessionKeeper').SessionKeeper.prototype, 'start');
  await appModule('state/session').startApp();
  [keeper] = starts.mock.contexts;
  return keeper.account();
}

/** Runs a real server for the tests of this file, within every phone's reach. */
export function serveThisFile() {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'native-server-'));
  let server;
  beforeAll(async () => {
    await runCommand(['account', 'add', LOGIN.email], { DATA_DIR }, LOGIN.password);
    server = await startServerProcess({ DATA_DIR, PORT: '0' });
  });
  beforeEach(() => void (phone.server = forwardTo(server.url)));
  afterAll(async () => {
    await server.stop();
    rmSync(DATA_DIR, { recursive: true });
  });

  return {
    login: () => ({ ...LOGIN, serverUrl: server.url }),
    async signIn() {
      await launch();
      await appModule('state/session').signIn({ ...LOGIN, serverUrl: server.url });
      await keeper.account().runner.wake();
      return keeper.account();
    },
    /** Reads from the server with the phone's token, whatever the phone's network. */
    async get(path) {
      const token = [...phone.keychain.values()][0].value.split(' ').at(-1);
      const headers = { authorization: `Bearer ${token}` };
      return (await forwardTo(server.url)({ method: 'GET', url: server.url + path, headers })).body;
    },
  };
}

/** An open, unsaved log with one issue, at a site of its own. */
export async function beginLog({ logs }) {
  const [logId, issueId] = [logs.create(), randomUUID()];
  await logs.open(logId);
  const issue = { ...blankIssue(issueId, Date.now()), title: 'Guard missing' };
  logs.edit(logId, (form) => ({ ...form, site: `Pit ${logId}`, issues: [issue] }));
  return { logId, issueId };
}

export const attachmentsIn = async ({ logs }, logId) =>
  (await logs.read(logId)).issues.flatMap((issue) => issue.attachments);

export const untilStatus = ({ logList }, logId, status) =>
  until(() => expect(logList.summary(logId).status).toBe(status));
