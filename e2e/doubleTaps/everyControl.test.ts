import { expect } from 'vitest';

import { daysAfter, localDay } from '../../src/rules/values/calendar';
import { test } from '../support/fixtures';
import {
  addCrew,
  addIssue,
  addMineral,
  attachAudio,
  attachPhoto,
  button,
  goBack,
  logRow,
  newLog,
  submitLog,
  writeLog,
} from '../support/screens';
import { filedLog, manyEmployees, seedPhone } from '../support/seed';
import { doubleTapEverything } from './explore';

const STEPPERS = /15 minutes|^Day (before|after)$|^(Previous|Next) week$|^[+−]1 load/;
const DATA =
  /Ana Ruiz|Kofi Mensah|Mei Chen|Driller|Loader operator|Blaster|North Decline|(East|West) Pit|Copper ore|Waste rock/;
const SCREENS = [
  'Logs',
  'Details',
  'Crew',
  'Minerals',
  'Issues',
  'Add from roster',
  'Submit this log',
  'Email this log',
  'Roster',
  'Schedule',
  'More',
  'Outbox',
  'Plans',
  'Settings',
];
const MAIN_ACTIONS = ['Minerals: Add mineral', 'Submit this log: Submit', expect.stringMatching(/: Save shift$/)];

test(
  'a double tap on any control of any screen does no more than one tap, steppers aside',
  { timeout: 900_000 },
  async ({ newPhone, account }) => {
    await account.call('PATCH', '/me', { defaultRecipients: ['office@mine.example'] });
    const phone = await newPhone({ hasTouch: true });
    const date = daysAfter(localDay(Date.now()), -1);
    const employees = manyEmployees(3);
    const page = await seedPhone(phone, account.user.id, { employees });

    // A log in conflict with another phone's, one with media that waits, and a draft.
    await phone.goOffline();
    await writeLog(page, { site: 'West Pit', date: daysAfter(date, -1) });
    await submitLog(page);
    await account.put(filedLog(daysAfter(date, -1), employees, { site: 'West Pit' }));
    await phone.goOnline();
    await button(page, /failed — tap to fix/).waitFor();
    await phone.loseServer();
    await newLog(page, { site: 'East Pit', date });
    await addCrew(page, 'all', { start: '6', end: '1430', breakMinutes: '30' });
    await addMineral(page, 'Waste rock', '4', 'loads');
    const issue = await addIssue(page, 'Guard missing');
    await attachPhoto(page, issue);
    await attachAudio(page, issue);
    await submitLog(page);
    await writeLog(page, { site: 'North Decline', date: daysAfter(date, -2) });
    await goBack(page);
    await logRow(page, 'North Decline').waitFor();

    const { tried, unreached } = await doubleTapEverything(phone, {
      data: DATA,
      steppers: STEPPERS,
      first: /, Draft,/,
    });
    const doubled = tried.filter(({ secondEffect }) => secondEffect.length > 0);
    expect(doubled.filter(({ name }) => !STEPPERS.test(name))).toEqual([]);
    expect(doubled.map(({ name }) => name)).toContainEqual(expect.stringMatching(/^Break 15 minutes longer/));
    expect(tried.map(({ screen, name }) => `${screen}: ${name}`)).toEqual(expect.arrayContaining(MAIN_ACTIONS));
    expect(tried.map(({ screen }) => screen)).toEqual(expect.arrayContaining(SCREENS));
    // A few are there only for a moment, like a toast's Undo.
    expect(unreached.length, unreached.join()).toBeLessThan(tried.length / 25);
  },
);
