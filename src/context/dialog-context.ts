import { createRequiredContext } from './required-context';

interface DialogAction<Value> {
  label: string;
  value: Value;
  variant?: 'primary' | 'secondary' | 'danger';
}

export interface DialogRequest<Value> {
  title: string;
  message?: string;
  actions: readonly DialogAction<Value>[];
  /** Defaults to "Cancel", or to "OK" when there are no actions. */
  dismissLabel?: string;
}

/** Resolves to the chosen action's value, or to null when the dialog is dismissed. */
export type ShowDialog = <Value>(request: DialogRequest<Value>) => Promise<Value | null>;

export const [DialogContext, useShowDialog] = createRequiredContext<ShowDialog>('dialog');
