import { useEffect, useState, type ReactElement, type ReactNode } from 'react';

import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Notice } from '../../../components/Notice';
import { askToConfirm } from '../../../components/overlay/dialogs';
import { showFailure, showToast } from '../../../components/overlay/toasts';
import { formFigures } from '../../../rules/form/formFigures';
import type { LogForm } from '../../../rules/form/logForm';
import { attachmentsOf } from '../../../rules/log/dailyLog';
import { shortened } from '../../../rules/report/text';
import { tidyName } from '../../../rules/values/names';
import { useAccount } from '../../../state/account';
import type { LogSummary } from '../../../state/logs';
import { plural } from '../../../utils/plural';
import { useEditor } from './editorContext';

const QUOTED_LENGTH = 80;

function contentsOf(form: LogForm): string {
  const { people, minerals, issues } = formFigures(form);
  const files = attachmentsOf(form).length;
  const text = tidyName(`${form.conditions} ${form.notes}`);
  const parts = [
    people > 0 && plural(people, 'person', 'people'),
    minerals > 0 && plural(minerals, 'mineral'),
    issues > 0 && plural(issues, 'issue'),
    files > 0 && plural(files, 'attachment'),
    text !== '' && `“${shortened(text, QUOTED_LENGTH)}”`,
  ].filter(Boolean);
  return parts.length > 0 ? `It holds ${parts.join(', ')}.` : 'Nothing in it is finished.';
}

/** Another log of this shift that was never submitted: what it holds can be moved here, or dropped. */
export function TwinDraftNotice({ twin, children }: { twin: LogSummary; children?: ReactNode }): ReactElement {
  const { logs } = useAccount();
  const { logId } = useEditor();
  const [contents, setContents] = useState('');
  useEffect(() => {
    logs.read(twin.id).then((form) => setContents(form ? contentsOf(form) : ''), showFailure);
  }, [logs, twin]);

  async function move(): Promise<void> {
    await logs.absorb(logId, twin.id);
    showToast('Moved into this log');
  }

  async function drop(): Promise<void> {
    const confirmed = await askToConfirm({
      title: 'Delete the other draft?',
      message: `${contents} This cannot be undone.`,
      confirmLabel: 'Delete',
      danger: true,
    });
    if (confirmed) await logs.remove(twin.id);
  }

  return (
    <Notice tone="warning" title="There is another draft of this shift" message={contents}>
      <ButtonRow>
        <Button label="Move it here" onPress={() => void move().catch(showFailure)} />
        <Button variant="secondary" label="Delete that draft" onPress={() => void drop().catch(showFailure)} />
      </ButtonRow>
      {children}
    </Notice>
  );
}
