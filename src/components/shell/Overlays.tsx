import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOverlays } from '@/stores/overlays';
import { Button } from '../common/Button';
import { Dialog } from '../common/Dialog';
import { ProgressBar } from '../common/ProgressBar';
import { NameDialog } from '../routes/NameDialog';
import { ResultsDialog } from '../routes/ResultsDialog';
import { QuestionDialog } from './QuestionDialog';

/** The running task, or else the first dialog that is waiting. */
export function Overlays(): ReactElement | null {
  const { t } = useTranslation();
  const task = useOverlays((overlays) => overlays.task);
  const dialog = useOverlays((overlays) => overlays.dialogs.at(0));

  if (task) {
    return (
      <Dialog title={task.title} onBack={task.cancel}>
        <ProgressBar share={task.share} label={task.title} />
        <Button label={t('common.cancel')} tone="quiet" onPress={task.cancel} />
      </Dialog>
    );
  }
  switch (dialog?.kind) {
    case 'question':
      return <QuestionDialog key={dialog.id} {...dialog} />;
    case 'name':
      return <NameDialog key={dialog.id} {...dialog} />;
    case 'results':
      return <ResultsDialog key={dialog.id} {...dialog} />;
    default:
      return null;
  }
}
