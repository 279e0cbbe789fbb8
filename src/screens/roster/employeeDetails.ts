import type { NewPerson } from '../../rules/people/crewList';
import { shiftName } from '../logs/logNames';

/** The line under a name. It leaves out a role that `listedName` already shows. */
export function employeeDetails({ name, role, defaultShift }: NewPerson, listedName: string = name): string {
  return [listedName === name && role, defaultShift && shiftName({ shift: defaultShift })].filter(Boolean).join(' · ');
}
