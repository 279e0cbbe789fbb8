import { expect, test } from 'vitest';

import { LockKeeper } from '../../src/services/store/storage/writeLock';

class Counter {
  total = 0;
  secret = 'kept in';
  read() {
    return this.total;
  }
  async add(_lock, amount) {
    const before = this.total;
    await new Promise((resolve) => setTimeout(resolve));
    if (amount < 0) throw new Error('Refused');
    this.total = before + amount;
  }
}

test('exposed writes run one at a time, go on after one fails, and show nothing else of their part', async () => {
  const counter = new LockKeeper().expose(new Counter(), { free: ['read'], locked: ['add'] });
  const results = await Promise.allSettled([counter.add(1), counter.add(-1), counter.add(2)]);

  expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
  expect(counter.read()).toBe(3);
  expect(Object.keys(counter)).toEqual(['read', 'add']);
});
