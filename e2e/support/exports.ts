import { readFileSync, writeFileSync } from 'node:fs';
import type { Locator } from 'playwright-core';

import { sheetRows } from '../../tests/support/readReports';
import { button } from './screens';

/** Taps a print button, and gives the PDF that the browser makes of what its print dialog was opened on. */
export async function printed(sheet: Locator, label: string) {
  const page = sheet.page();
  await page.evaluate(() => {
    const catchPrint = ({ target: frame }) => {
      frame.contentWindow.print = () => (window.printJob = { name: document.title, html: frame.srcdoc });
    };
    document.addEventListener('load', catchPrint, { capture: true, once: true });
  });
  await button(sheet, label).click();
  const { name, html } = await (await page.waitForFunction(() => window.printJob)).jsonValue();

  const paper = await page.context().newPage();
  await paper.setContent(html);
  const pdf = await paper.pdf({ format: 'A4' });
  const photoWidths = await paper.evaluate(() => [...document.images].map((image) => image.naturalWidth));
  await paper.close();
  if (process.env.SCREENSHOT_DIR) writeFileSync(`${process.env.SCREENSHOT_DIR}/${name}.pdf`, pdf);
  return { name, pdf, photoWidths };
}

export async function downloadSheets(sheet: Locator) {
  await sheet.getByText(/\.xlsx$/).waitFor();
  const [download] = await Promise.all([sheet.page().waitForEvent('download'), button(sheet, 'Download').click()]);
  return { name: download.suggestedFilename(), sheets: await sheetRows(readFileSync(await download.path())) };
}
