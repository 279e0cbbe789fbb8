import type { Filer } from '../../../rules/log/dailyLog';
import type { Clock } from '../../../types/clock';
import type { Profile } from './profile';

/** The name set on this phone, and the mine's clock as the phone has it now. */
export function filerNow({ profile, clock }: { profile: Profile; clock: Clock }): Filer {
  return {
    filedBy: profile.preferences().filedBy || undefined,
    utcOffsetMinutes: 0 - Math.round(new Date(clock.now()).getTimezoneOffset()),
  };
}
