import { type PropsWithChildren, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { DialogContext, type DialogRequest, type ShowDialog } from '@/context/dialog-context';

import { Dialog } from './dialog';

interface PendingDialog {
  request: DialogRequest<unknown>;
  resolve(value: unknown): void;
}

/** Shows requested dialogs one after another. */
export function DialogProvider({ children }: PropsWithChildren) {
  const [queue, setQueue] = useState<PendingDialog[]>([]);
  const [currentDialog] = queue;

  const showDialog: ShowDialog = (request) => {
    Keyboard.dismiss();
    return new Promise((resolve) => {
      setQueue((dialogs) => [...dialogs, { request, resolve: resolve as PendingDialog['resolve'] }]);
    });
  };

  function closeDialog(value: unknown): void {
    setQueue((dialogs) => dialogs.filter((dialog) => dialog !== currentDialog));
    currentDialog?.resolve(value);
  }

  return (
    <DialogContext value={showDialog}>
      <View style={styles.content} aria-hidden={currentDialog !== undefined} collapsable={false}>
        {children}
      </View>
      {currentDialog && <Dialog request={currentDialog.request} onResult={closeDialog} />}
    </DialogContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
