import { randomUUID } from 'node:crypto';

import {
  outranks,
  subjectOf,
  type PeopleChange,
  type PeopleQuery,
  type PeopleReply,
} from '../src/rules/people/changes';

/** The stand-in server's roster and schedule. */
export class StandInPeople {
  private readonly held = new Map<string, { change: PeopleChange; number: number }>();
  private readonly histories = [''];

  exchange({ after, history }: PeopleQuery, changes: readonly PeopleChange[]): PeopleReply {
    const restarted = !this.histories.includes(history);
    for (const change of changes) {
      if (!outranks(change, this.held.get(subjectOf(change))?.change)) continue;
      this.held.set(subjectOf(change), { change, number: this.histories.push(randomUUID()) - 1 });
    }
    const unread = [...this.held.values()].filter(({ number }) => restarted || number > after);
    return {
      changes: unread.map(({ change }) => change),
      after: this.histories.length - 1,
      more: false,
      history: this.histories.at(-1) ?? '',
      restarted,
      now: Date.now(),
    };
  }
}
