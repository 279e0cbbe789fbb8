import { randomUUID } from 'node:crypto';

import { blankForm } from '../../src/rules/form/logForm';

/** Property tests draw the same cases on every run. */
export const SEEDED = { seed: 20270106, numRuns: 300 };

export const newId = () => randomUUID();
export const employee = (name, more = {}) => ({ id: newId(), name, active: true, ...more });
export const form = (more = {}) => ({ ...blankForm('2027-01-06', '.'), site: 'North Decline', ...more });

export const crewRow = (person, start = '06:00', end = '14:30', breakMinutes = '30') => ({
  id: newId(),
  employeeId: person.id,
  name: person.name,
  start,
  end,
  breakMinutes,
});

export const mineralRow = (mineral, quantity, more = {}) => ({ id: newId(), mineral, quantity, unit: 't', ...more });

export const issueRow = (title, more = {}) => ({
  id: newId(),
  title,
  type: 'other',
  severity: 'low',
  createdAt: '2027-01-06T08:00:00.000Z',
  attachments: [],
  ...more,
});
