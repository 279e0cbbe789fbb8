import { useState, type ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Notice } from '../../../components/Notice';
import { showFailure } from '../../../components/overlay/toasts';
import { Pills } from '../../../components/Pills';
import { Sheet } from '../../../components/Sheet';
import type { ReportFormat } from '../../../rules/report/fileName';
import { SHARE_LABEL, useExport } from '../../../state/exportLog';

type Props = { logId: string; visible: boolean; onClose: () => void };

const FORMATS = ['pdf', 'spreadsheet'] as const;
const FORMAT_NAMES: Record<ReportFormat, string> = { pdf: 'PDF', spreadsheet: 'Spreadsheet' };
const CONTENTS: Record<ReportFormat, string> = {
  pdf: 'Violations and issues with their photos, crew hours and minerals.',
  spreadsheet: 'Sheets Crew, Minerals and Issues, one row for each entry.',
};

export function ExportSheet({ visible, ...sheet }: Props): ReactElement | null {
  return visible ? <OpenExportSheet {...sheet} /> : null;
}

function OpenExportSheet({ logId, onClose }: Omit<Props, 'visible'>): ReactElement {
  const [format, setFormat] = useState<ReportFormat>('pdf');
  const { file, warnings = [], error, retry } = useExport(logId, format);
  const printsOnly = file !== undefined && !file.share;

  const actions = (
    <ButtonRow>
      <Button
        label={printsOnly ? 'Print or save as PDF' : 'Print'}
        icon="print-outline"
        variant={printsOnly ? 'primary' : 'secondary'}
        disabled={!file}
        onPress={() => void file?.print().catch(showFailure)}
      />
      {!printsOnly && (
        <Button
          label={SHARE_LABEL}
          icon="share-outline"
          busy={!file}
          onPress={() => void file?.share?.().catch(showFailure)}
        />
      )}
    </ButtonRow>
  );

  return (
    <Sheet title="Export" onClose={onClose} footer={error ? <Button label="Try again" onPress={retry} /> : actions}>
      <Pills label="Format" choices={FORMATS} names={FORMAT_NAMES} value={format} onChange={setFormat} />
      {error ? (
        <Notice tone="danger" title="The file could not be made" message={error} />
      ) : (
        <Notice icon="document-text" title={file?.name ?? 'Making the file…'} message={CONTENTS[format]} />
      )}
      {warnings.length > 0 && <Notice tone="warning" message={warnings.join(' ')} />}
    </Sheet>
  );
}
