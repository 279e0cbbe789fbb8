import { formatHours, totalHours } from '../../rules/log/hours';
import { REPORT_FORMATS, type ReportFormat } from '../../rules/report/fileName';
import { periodReport } from '../../rules/report/period/content';
import type { Period } from '../../rules/report/period/period';
import { periodSheets } from '../../rules/report/period/sheets';
import { dotted } from '../../rules/report/text';
import { plural } from '../../utils/plural';
import { workbookFile, type ExportResult } from './exportReport';
import { pdfFile } from './outlets';
import { reportPage } from './printPages';

export async function exportPeriod(period: Period, format: ReportFormat): Promise<ExportResult> {
  const { logs, issues, warnings } = period;
  const name = `${period.name}.${REPORT_FORMATS[format].extension}`;
  // The spreadsheet prints as this too: a month of columns does not fit a page.
  const page = (): string => reportPage(periodReport(period), new Map());
  const file = await (format === 'pdf' ? pdfFile(name, page()) : workbookFile(name, periodSheets(period), page));

  const hours = formatHours(totalHours(logs.flatMap((log) => log.crew)));
  return {
    file,
    warnings,
    summary: dotted(plural(logs.length, 'log'), `${hours} hours`, plural(issues.raised.length, 'issue')),
  };
}
