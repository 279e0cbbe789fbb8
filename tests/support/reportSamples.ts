import { randomUUID } from 'node:crypto';

export const NAMES_IN_MANY_SCRIPTS = [
  'José Nguyễn',
  'Ɛsi Ɔpɔku Kɛsɛ',
  'Жанна Өмірбек',
  'Γιώργος Παπάς',
  '王小明 張礦',
  'محمد عبد الله',
];

export const HOSTILE_TEXTS = ['<b>bold</b> & "quoted"', '=1+1', '../../etc/passwd', 'Fire 🔥 at face'];

export const person = (name, more = {}) => ({
  id: randomUUID(),
  employeeId: randomUUID(),
  name,
  role: 'Driller',
  start: '22:00',
  end: '06:30',
  breakMinutes: 30,
  ...more,
});

export const crewOf = (count) => Array.from({ length: count }, (_, place) => person(`Miner ${place + 1} Ruiz`));
export const mineral = (name, quantity, unit = 't') => ({ id: randomUUID(), mineral: name, quantity, unit });
export const file = (kind = 'photo', more = {}) => ({ id: randomUUID(), kind, sizeBytes: 1, ...more });

export const issue = (title, more = {}) => ({
  id: randomUUID(),
  title,
  type: 'safety_violation',
  severity: 'high',
  createdAt: '2027-01-06T01:12:00.000Z',
  attachments: [],
  ...more,
});

export const shiftLog = (more = {}) => ({
  id: randomUUID(),
  revision: 1,
  date: '2027-01-05',
  site: 'West Portal',
  shift: 'night',
  conditions: 'Damp at the face',
  notes: 'Fan 3 restarted.',
  submittedAt: '2027-01-06T06:41:00.000Z',
  crew: [person('Ana Ruiz'), person('Kofi Mensah', { end: '05:15' })],
  minerals: [mineral('Gold ore', 0.1), mineral('gold ore', 0.2), mineral('Waste', 96, 'm3')],
  issues: [
    issue('Pump is leaking', { type: 'equipment', severity: 'low' }),
    issue('No barricade at the ore pass', { description: 'Area taped off.' }),
  ],
  ...more,
});

export const sourceOf = (log, more = {}) => ({
  log,
  isDraft: false,
  companyName: 'Tarkwa Hills Mining',
  filedBy: 'sam@mine.example',
  ...more,
});

export const earlierIssue = (title, more = {}) => {
  const { createdAt: _createdAt, attachments: _attachments, ...words } = issue(title);
  return { ...words, logId: randomUUID(), site: 'West Portal', date: '2027-01-03', shift: 'day', ...more };
};
