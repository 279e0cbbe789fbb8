import type { ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { FigureStrip } from '../../../components/FigureStrip';
import { formFigures } from '../../../rules/form/formFigures';
import { formatHours } from '../../../rules/log/hours';
import { useForm } from './editorContext';

export function LogFigures(): ReactElement | null {
  const figures = useForm(useShallow(formFigures));
  if (!figures) return null;
  return (
    <FigureStrip
      figures={[
        { label: 'People', singular: 'Person', value: figures.people },
        { label: 'Hours', value: formatHours(figures.hours) },
        { label: 'Minerals', singular: 'Mineral', value: figures.minerals },
        {
          label: 'Violations',
          singular: 'Violation',
          value: figures.violations,
          ink: figures.violations > 0 ? 'danger' : undefined,
        },
        ...(figures.highIssues > 0 ? [{ label: 'High', value: figures.highIssues, ink: 'danger' as const }] : []),
      ]}
    />
  );
}
