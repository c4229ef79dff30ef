import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { ProgressPanel } from '@/components/files/progress-panel';
import { Notice } from '@/components/ui/notice';
import type { ImportFlow } from '@/hooks/use-import-flow';

interface FlowFooterProps extends PropsWithChildren {
  flow: ImportFlow;
  /** False when the work is so short that a progress bar would only flicker. */
  showsProgress?: boolean;
}

/** A step's actions, under its last error. Progress replaces them while a file is read or imported. */
export function FlowFooter({ flow, showsProgress = true, children }: FlowFooterProps) {
  const { t } = useTranslation();
  if (flow.progress !== null && showsProgress) {
    const label = t(flow.isCommitting ? 'import.importing' : 'import.checking');
    return <ProgressPanel label={label} progress={flow.progress} onCancel={flow.cancelOperation} />;
  }
  return (
    <>
      {flow.errorMessage !== null && <Notice kind="error" message={flow.errorMessage} />}
      {children}
    </>
  );
}
