import { useState, type ReactElement, type ReactNode } from 'react';

import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Notice } from '../../../components/Notice';
import { showFailure } from '../../../components/overlay/toasts';
import { Pills } from '../../../components/Pills';
import { Sheet } from '../../../components/Sheet';
import type { ReportFormat } from '../../../rules/report/fileName';
import { SHARE_LABEL, useExportedFile, type MakeFile } from '../../../state/exportedFile';

type Props = {
  title: string;
  subtitle?: string;
  firstFormat: ReportFormat;
  /** What each format holds. */
  contents: Record<ReportFormat, string>;
  make: MakeFile;
  onClose: () => void;
  /** The choices that come before the format. */
  children?: ReactNode;
};

const FORMATS = ['pdf', 'spreadsheet'] as const;
const FORMAT_NAMES: Record<ReportFormat, string> = { pdf: 'PDF', spreadsheet: 'Spreadsheet' };

/** Makes a report's file in the chosen format, and offers to share or print it. */
export function FileSheet({ firstFormat, contents, make, children, ...sheet }: Props): ReactElement {
  const [format, setFormat] = useState(firstFormat);
  const { file, summary, warnings = [], error, retry } = useExportedFile(make, format);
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
    <Sheet {...sheet} footer={error ? <Button label="Try again" onPress={retry} /> : actions}>
      {children}
      <Pills label="Format" choices={FORMATS} names={FORMAT_NAMES} value={format} onChange={setFormat} />
      {error ? (
        <Notice tone="danger" title="The file could not be made" message={error} />
      ) : (
        <Notice
          icon="document-text"
          title={file?.name ?? 'Making the file…'}
          message={[summary, contents[format]].filter(Boolean).join('\n')}
        />
      )}
      {warnings.length > 0 && <Notice tone="warning" message={warnings.join(' ')} />}
    </Sheet>
  );
}
