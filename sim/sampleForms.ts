import { blankForm, type IssueRow, type LogForm } from '../src/rules/form/logForm';
import { daysAfter } from '../src/rules/values/calendar';
import type { Random } from './random';

const ROLES = ['Driller', 'Blaster', 'Loader', 'Fitter', 'Bolter'];

export function sampleIssue(random: Random): IssueRow {
  return {
    id: random.uuid(),
    title: `Guard missing on conveyor ${random.between(1, 99)}`,
    type: 'safety_violation',
    severity: 'high',
    createdAt: '2027-01-06T01:12:00.000Z',
    attachments: [],
  };
}

/** A form that passes Submit. Each `serial` has a day of its own; 20 crew make about 4 KB. */
export function sampleForm(random: Random, serial: number, crewSize = 2): LogForm {
  return {
    ...blankForm(daysAfter('2027-01-06', -serial), '.'),
    site: 'North Decline',
    crew: Array.from({ length: crewSize }, (_, position) => ({
      id: random.uuid(),
      employeeId: `00000000-0000-4000-8000-${String(position).padStart(12, '0')}`,
      name: `Worker ${position + 1}`,
      role: random.pick(ROLES),
      start: '06:00',
      end: `${random.between(13, 18)}:30`,
      breakMinutes: '30',
    })),
    minerals: [{ id: random.uuid(), mineral: 'Copper ore', quantity: `${random.between(1, 900)}.25`, unit: 't' }],
    issues: [sampleIssue(random)],
  };
}
