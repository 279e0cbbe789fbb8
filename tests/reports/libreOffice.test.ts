import { execFileSync, spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { expect, onTestFinished, test } from 'vitest';

import { sheetsOf } from '../../src/rules/report/sheets';
import { workbookOf } from '../../src/rules/report/workbook';
import { shiftLog, sourceOf } from '../support/reportSamples';

const CELLS_AS_SHOWN = ':Text - txt - csv (StarCalc):44,34,76,1,,0,false,true,true';
const hasLibreOffice = spawnSync('soffice', ['--version']).status === 0;

test.runIf(hasLibreOffice)('LibreOffice reads dates and times as such, and adds up the hours', () => {
  const folder = mkdtempSync(join(tmpdir(), 'daily-log-sheet-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  function convert(name, extension, filter = '') {
    const profile = `-env:UserInstallation=${pathToFileURL(join(folder, 'profile'))}`;
    execFileSync('soffice', [profile, '--headless', '--convert-to', extension + filter, name], {
      cwd: folder,
      stdio: 'ignore',
    });
    return readFileSync(join(folder, name.replace(/\w+$/, extension)), 'utf8');
  }

  writeFileSync(join(folder, 'log.xlsx'), workbookOf(sheetsOf(sourceOf(shiftLog({ utcOffsetMinutes: 120 })))));
  const read = convert('log.xlsx', 'fods');
  for (const cell of ['date-value="2027-01-05"', 'time-value="PT22H00M00S"', 'date-value="2027-01-06T08:41:00"'])
    expect(read).toContain(cell);

  const formulas = ['SUM([.F2:.F3])', 'MAX([.G2:.G3])-DATE(2027;1;1)'];
  const cells = formulas.map((formula) => `<table:table-cell table:formula="of:=${formula}"/>`);
  const afterTheCrew = /(Kofi Mensah[^]*?<\/table:table-row>)/;
  writeFileSync(
    join(folder, 'sums.fods'),
    read.replace(afterTheCrew, `$1<table:table-row>${cells.join('')}</table:table-row>`),
  );
  expect(convert('sums.fods', 'csv', CELLS_AS_SHOWN)).toMatch(
    /Kofi Mensah,Driller,22:00,05:15,30,6.75,2027-01-05,.*\n14.75,4,/,
  );
});
