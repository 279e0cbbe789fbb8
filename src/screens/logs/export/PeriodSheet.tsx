import { useState, type ReactElement } from 'react';

import { DateField } from '../../../components/DateField';
import { Pills } from '../../../components/Pills';
import { daysOfPeriod, USUAL_PERIODS, type Days } from '../../../rules/report/period/days';
import { formatDay, localDay } from '../../../rules/values/calendar';
import { systemClock } from '../../../services/clock';
import { usePeriodExport } from '../../../state/exportPeriod';
import { SitePills } from '../SitePills';
import { FileSheet } from './FileSheet';

const PERIODS = [...USUAL_PERIODS, 'dates'] as const;
type PeriodName = (typeof PERIODS)[number];

const PERIOD_NAMES: Record<PeriodName, string> = {
  this_week: 'This week',
  last_week: 'Last week',
  this_month: 'This month',
  last_month: 'Last month',
  dates: 'Choose dates',
};

const CONTENTS = {
  pdf: 'Hours and minerals with their totals and week by week, every issue, and the logs covered.',
  spreadsheet: 'Hours and minerals by day with their totals, every issue, and the logs covered.',
};

export function PeriodSheet({ onClose }: { onClose: () => void }): ReactElement {
  const [today] = useState(() => localDay(systemClock.now()));
  const [period, setPeriod] = useState<PeriodName>('this_month');
  const [days, setDays] = useState<Days>(() => daysOfPeriod('this_month', today));
  const [site, setSite] = useState<string>();
  const make = usePeriodExport({ ...days, site });
  const { firstDay, lastDay } = days;

  function choose(chosen: PeriodName): void {
    setPeriod(chosen);
    if (chosen !== 'dates') setDays(daysOfPeriod(chosen, today));
  }

  return (
    <FileSheet
      title="Period report"
      subtitle={`${formatDay(firstDay)} to ${formatDay(lastDay)}`}
      firstFormat="spreadsheet"
      contents={CONTENTS}
      make={make}
      onClose={onClose}
    >
      <Pills label="Period" choices={PERIODS} names={PERIOD_NAMES} value={period} onChange={choose} />
      {period === 'dates' && (
        <>
          <DateField
            label="From"
            value={firstDay}
            onChange={(day) => setDays({ firstDay: day, lastDay: day > lastDay ? day : lastDay })}
          />
          <DateField
            label="To"
            value={lastDay}
            onChange={(day) => setDays({ firstDay: day < firstDay ? day : firstDay, lastDay: day })}
          />
        </>
      )}
      <SitePills value={site} onChange={setSite} />
    </FileSheet>
  );
}
