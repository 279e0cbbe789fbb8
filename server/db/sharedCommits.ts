import { CompiledQuery, Kysely } from 'kysely';

import { Refusal } from '../errors';
import { isLocked } from './patientSqlite';
import type { Database, Tables } from './tables';

type Write = {
  /** Does the work, and gives what is to be done once that is committed. */
  run(transaction: Database): Promise<() => void>;
  reject(error: unknown): void;
};

const BEGIN = CompiledQuery.raw('savepoint one_write');
const UNDO = CompiledQuery.raw('rollback to one_write');
const END = CompiledQuery.raw('release one_write');

/**
 * A database on which writes that arrive together share one commit, and so one wait for the disk, as PostgreSQL
 * arranges by itself. None is answered before that commit. A refused write is undone alone.
 */
export class SharedCommitDatabase extends Kysely<Tables> {
  private waiting: Write[] = [];

  write<Result>(work: (transaction: Database) => Promise<Result>): Promise<Result> {
    return new Promise((resolve, reject) => {
      async function run(transaction: Database): Promise<() => void> {
        try {
          const result = await work(transaction);
          return () => resolve(result);
        } catch (error) {
          if (!(error instanceof Refusal)) throw error;
          await transaction.executeQuery(UNDO);
          return () => reject(error);
        }
      }
      if (this.waiting.length === 0) setImmediate(() => void this.commit(this.waiting.splice(0)));
      this.waiting.push({ run, reject });
    });
  }

  private async commit(writes: Write[]): Promise<void> {
    const answers: (() => void)[] = [];
    try {
      await this.transaction().execute(async (transaction) => {
        for (const write of writes) {
          await transaction.executeQuery(BEGIN);
          answers.push(await write.run(transaction));
          await transaction.executeQuery(END);
        }
      });
      for (const answer of answers) answer();
    } catch (error) {
      // One write's failure must not become another's: each gets a try of its own.
      if (writes.length === 1 || isLocked(error)) for (const write of writes) write.reject(error);
      else for (const write of writes) await this.commit([write]);
    }
  }
}
