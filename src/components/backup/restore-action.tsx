import { useTranslation } from 'react-i18next';

import { ProgressPanel } from '@/components/files/progress-panel';
import { Button, type ButtonProps } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import type { RestoreFlow } from '@/hooks/use-restore-flow';

/** The button of a restore's current step, with the step's error above it, or its progress instead. */
export function RestoreAction({ flow, ...button }: ButtonProps & { flow: RestoreFlow }) {
  const { t } = useTranslation();
  if (flow.progress !== null) {
    const label = t(flow.preview ? 'backup.restore.restoring' : 'backup.restore.checking');
    return <ProgressPanel label={label} progress={flow.progress} onCancel={flow.cancelOperation} />;
  }
  return (
    <>
      {flow.errorMessage && <Notice kind="error" message={flow.errorMessage} />}
      <Button {...button} />
    </>
  );
}
