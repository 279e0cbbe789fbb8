import { eventually } from '../support/fixtures';

/** The account's logs on the server, once there are that many. */
export async function deliveredLogs(account, count = 1) {
  const read = async () => (await account.call('GET', '/logs')).json().logs;
  await eventually(read).toHaveLength(count);
  return read();
}

export const focusedField = (page) => page.evaluate(() => document.activeElement?.ariaLabel);

/** Makes the phone's storage refuse every write, or take them again. */
export function setStorageFull(page, isFull: boolean) {
  return page.evaluate((full) => {
    const stores = IDBObjectStore.prototype;
    stores.workingPut ??= stores.put;
    stores.put = function (...write) {
      if (full) throw new DOMException('Full', 'QuotaExceededError');
      return this.workingPut(...write);
    };
  }, isFull);
}
