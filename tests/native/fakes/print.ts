import { bytesAt, cacheFile, requireSpace } from './disk';
import { codedError, isIos, nativeCall, phone } from './phone';

/** A fake PDF is the page that it was made from. */
export const printToFileAsync = nativeCall(({ html }) => {
  if (isIos && /src="file:/.test(html)) throw new Error('The print view cannot load local files');
  requireSpace(html.length);
  return { uri: cacheFile('Print', '.pdf', html), numberOfPages: 1 };
});

/** Android answers at once and reads the file later, so each job is a function that reads it. */
export const printAsync = nativeCall(({ uri, html }) => {
  if (phone.outlet === 'broken') throw codedError('ERR_PRINTING_JOB_FAILED', 'The printer is out of paper');
  if (phone.outlet === 'cancelled') {
    if (isIos) throw codedError('ERR_PRINT_INCOMPLETE', 'Printing did not complete');
  } else {
    phone.printJobs.push(() => html ?? bytesAt(uri).toString());
  }
});
