import type { ReactElement } from 'react';

import { useLogExport } from '../../../state/exportLog';
import { FileSheet } from './FileSheet';

type Props = { logId: string; visible: boolean; onClose: () => void };

const CONTENTS = {
  pdf: 'Violations and issues with their photos, crew hours and minerals.',
  spreadsheet: 'Sheets Crew, Minerals and Issues, one row for each entry.',
};

export function ExportSheet({ logId, visible, onClose }: Props): ReactElement | null {
  const make = useLogExport(logId);
  if (!visible) return null;
  return <FileSheet title="Export" firstFormat="pdf" contents={CONTENTS} make={make} onClose={onClose} />;
}
