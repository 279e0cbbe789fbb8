import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import readXlsx from 'read-excel-file/node';

import { crewRow, employee, mineralRow } from '../rules/support';
import { appModule, beginLog, launch, serveThisFile, untilStatus } from './app';
import { cacheUri, filesUnder } from './fakes/disk';
import { photoAsset } from './fakes/imagePicker';
import { phone, setNetwork } from './fakes/phone';
import { show } from './screen';

const server = serveThisFile();
let account, logId, site, sheet;

const goOffline = () => setNetwork({ type: 'none', isConnected: false, isInternetReachable: false });
const exportAs = (format) => appModule('state/exportLog').exportLog(account, logId, format);
const wordsOf = (page) =>
  String(page)
    .replace(/<[^>]*>/g, ' ')
    .replace(/\s+/g, ' ');

function openSheet() {
  sheet = show(account, appModule('screens/logs/export/ExportSheet').ExportSheet, { logId, visible: true });
  return sheet;
}

async function submitAndFreePhoto() {
  await account.logs.submit(logId);
  await untilStatus(account, logId, 'submitted');
  await account.logs.close(logId);
  await account.files.freeDelivered();
  expect(await account.media.list()).toEqual([]);
}

beforeEach(async () => {
  account = await server.signIn();
  const target = await beginLog(account);
  logId = target.logId;
  site = `Pit-${logId}`;
  account.logs.edit(logId, (form) => ({
    ...form,
    date: '2027-01-05',
    crew: [crewRow(employee('Ana Ruiz'), '22:00', '06:30'), crewRow(employee('王小明'), '22:00', '05:15')],
    minerals: [mineralRow('Gold ore', '412.375')],
  }));
  phone.picker = async () => photoAsset();
  await appModule('state/capture').captureInto(account, target, 'camera');
});

afterEach(() => sheet?.close());

test('check 9: offline, the PDF goes to the share sheet with crew, hours total, minerals and issues, and prints', async () => {
  goOffline();
  await account.logs.submit(logId);
  const { tap } = openSheet();
  await tap('Share');
  await tap('Print');

  const [shared] = phone.shared;
  expect(shared).toMatchObject({
    name: `${site}_2027-01-05_Day.pdf`,
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
  });
  expect(wordsOf(shared.bytes)).toMatch(/Ana Ruiz .* 王小明 .* Total hours 14.75 .* Gold ore 412.375 t/);
  expect(wordsOf(shared.bytes)).toContain('Guard missing');
  const [, photo] = /src="data:image\/jpeg;base64,(.*?)"/.exec(shared.bytes);
  expect(JSON.parse(atob(photo))).toEqual({ format: 'jpeg', width: 900, height: 1200 });

  await exportAs('pdf');
  expect(phone.printJobs.map((read) => read())).toEqual([shared.bytes.toString()]);
  expect(account.queue.submissionsIn(appModule('rules/values/calendar').localMonth(Date.now()))).toBe(1);
});

test('check 10: the spreadsheet has sheets Crew, Minerals and Issues with matching row counts', async () => {
  goOffline();
  const { tap, see } = openSheet();
  await tap('Spreadsheet', 'radio');
  await see(`${site}_2027-01-05_Day_DRAFT.xlsx`);
  await tap('Share');
  await tap('Print');

  const sheets = await readXlsx(phone.shared[0].bytes);
  expect(sheets.map(({ sheet: name, data }) => [name, data.length - 1])).toEqual([
    ['Crew', 2],
    ['Minerals', 1],
    ['Issues', 1],
    ['Summary', expect.any(Number)],
  ]);
  expect(wordsOf(phone.printJobs[0]())).toMatch(/Crew .* Ana Ruiz .* Minerals .* 412.375 .* Issues .* Guard missing/);
});

test('half a character in a name spoils neither the file nor the letters beside it', async () => {
  account.logs.edit(logId, (form) => ({ ...form, crew: [crewRow(employee('A\udd25B\ud83dC\uffff🔥'))] }));
  await (await exportAs('spreadsheet')).file.share();
  const [crew] = await readXlsx(phone.shared[0].bytes);
  expect(crew.data[1][0]).toBe('A\ufffdB\ufffdC\ufffd🔥');
});

test('cancelling a share or a print is no error, and both work again; a real failure is shown', async () => {
  const { tap, eventually } = openSheet();
  const toast = () => appModule('components/overlay/toasts').useToast.getState().current?.message;
  phone.outlet = 'cancelled';
  await tap('Share');
  await tap('Print');
  phone.outlet = 'done';
  await tap('Share');
  await tap('Print');
  expect([phone.shared.length, phone.printJobs.length, toast()]).toEqual([2, 1, undefined]);

  phone.outlet = 'broken';
  await tap('Print');
  await eventually(() => expect(toast()).toBe('The printer is out of paper'));
});

test('a full phone is said to be the cause, and Try again works once there is room', async () => {
  phone.freeBytes = 100;
  const { tap, see } = openSheet();
  await see('No space left on device');
  phone.freeBytes = 2 ** 30;
  await tap('Try again');
  await tap('Share');
  expect(phone.shared).toHaveLength(1);
});

test('a photo that only the server has is fetched for the PDF', async () => {
  await submitAndFreePhoto();
  const { file, warnings } = await exportAs('pdf');
  await file.share();
  expect(warnings).toEqual([]);
  expect(phone.shared[0].bytes.toString()).toContain('<img');
});

test('with the server out of reach such a photo is named instead, and the user is told', async () => {
  await submitAndFreePhoto();
  goOffline();
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const { file, warnings } = await exportAs('pdf');
  await file.share();
  expect(warnings).toEqual(['The PDF names 1 photo that it cannot show.']);
  expect(wordsOf(phone.shared[0].bytes)).toMatch(/not shown here: Photo 1\W+taken \w{3} \d/);
});

test('exports leave one file each, which the next run clears', async () => {
  await exportAs('pdf');
  await exportAs('spreadsheet');
  expect(filesUnder(cacheUri)).toHaveLength(2);
  expect(phone.heldImages).toBe(0);

  account = await launch();
  await exportAs('pdf');
  expect(filesUnder(cacheUri)).toEqual([expect.stringMatching(/DRAFT\.pdf$/)]);
});

test('the spreadsheet library is not loaded until a spreadsheet is wanted', async () => {
  const loaded = jest.fn();
  account = await launch();
  jest.doMock('xlsx', () => (loaded(), jest.requireActual('xlsx')));
  await exportAs('pdf');
  expect(loaded).not.toHaveBeenCalled();
  await exportAs('spreadsheet');
  expect(loaded).toHaveBeenCalled();
});
