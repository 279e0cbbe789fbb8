import { randomUUID } from 'node:crypto';

import type { StoredLog } from '../../src/rules/log/dailyLog';
import type { Employee, PlannedShift } from '../../src/rules/people/roster';
import { daysAfter } from '../../src/rules/values/calendar';
import type { Phone } from './phone';
import { button } from './screens';

const FIRST_NAMES = 'Ana Kofi Mei Tomás Priya Sipho Olga Yusuf Ines Bilal Grace Mateo Akua Ivan Lucy Tariq'.split(' ');
const LAST_NAMES = 'Ruiz Mensah Chen Silva Nair Dlamini Petrova Kaya Costa Haddad Okafor Quispe Boateng'.split(' ');
const ROLES = ['Driller', 'Loader operator', 'Blaster', 'Fitter', 'Truck driver'];

/** Employees with different names, the first of them Ana Ruiz. */
export function manyEmployees(count: number): Employee[] {
  return Array.from({ length: count }, (_, index) => {
    const lap = Math.floor(index / (FIRST_NAMES.length * LAST_NAMES.length));
    const name = `${FIRST_NAMES[index % FIRST_NAMES.length]} ${LAST_NAMES[index % LAST_NAMES.length]}`;
    return { id: randomUUID(), name: lap ? `${name} ${lap + 1}` : name, role: ROLES[index % 5], active: true };
  });
}

/** A submitted day shift of those employees, with two minerals. */
export function filedLog(date: string, employees: Employee[], more: Partial<StoredLog> = {}): StoredLog {
  const times = { start: '06:00', end: '14:30', breakMinutes: 30 };
  return {
    id: randomUUID(),
    revision: 1,
    date,
    site: 'North Decline',
    shift: 'day',
    submittedAt: `${date}T15:00:00.000Z`,
    crew: employees.map(({ id, name, role }) => ({ id: randomUUID(), employeeId: id, name, role, ...times })),
    minerals: [
      { id: randomUUID(), mineral: 'Copper ore', quantity: 412.375, unit: 't' },
      { id: randomUUID(), mineral: 'Waste rock', quantity: 96, unit: 'm3' },
    ],
    issues: [],
    ...more,
  };
}

/** Day and night shifts, going back from `lastDay`. */
export function manyLogs(count: number, lastDay: string, employees: Employee[]): StoredLog[] {
  return Array.from({ length: count }, (_, index) =>
    filedLog(daysAfter(lastDay, -Math.floor(index / 2)), employees, { shift: index % 2 ? 'day' : 'night' }),
  );
}

/** Writes text under keys of the phone's storage. The app sees it at its next start. */
export async function writeStorage({ page }: Phone, entries: [key: string, text: string][]) {
  await page.evaluate(async (json) => {
    const opening = indexedDB.open('mining-daily-log');
    await new Promise((resolve) => (opening.onsuccess = resolve));
    const writing = opening.result.transaction('entries', 'readwrite');
    for (const [key, text] of JSON.parse(json)) writing.objectStore('entries').put(text, key);
    await new Promise((resolve, reject) => Object.assign(writing, { oncomplete: resolve, onabort: reject }));
  }, JSON.stringify(entries));
}

type Seeds = { employees?: Employee[]; logs?: StoredLog[]; planned?: PlannedShift[] };

/** Puts a history on a signed-in phone, though not on the server, and starts the app again on the Logs list. */
export async function seedPhone(phone: Phone, userId: string, { employees = [], logs = [], planned = [] }: Seeds) {
  const days = new Set(planned.map((shift) => shift.date));
  const records = [
    ...employees.map((one) => [`employee/${one.id}`, { ...one, updatedAt: '2020-01-01T00:00:00.000Z' }] as const),
    ...logs.map((log) => [`filed/${log.id}/${log.revision}`, log] as const),
    ...[...days].map((day) => [`schedule/${day}`, planned.filter((shift) => shift.date === day)] as const),
  ];
  await writeStorage(
    phone,
    records.map(([name, record]) => [`account/${userId}/${name}`, JSON.stringify(record)]),
  );
  await button(await phone.reopen(), 'New log').waitFor({ timeout: 120_000 });
  return phone.page;
}
