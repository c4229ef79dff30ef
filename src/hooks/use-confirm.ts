import { useShowDialog } from '@/context/dialog-context';

interface ConfirmRequest {
  title: string;
  message?: string;
  confirmLabel: string;
  dismissLabel?: string;
  isDestructive?: boolean;
}

export function useConfirm(): (request: ConfirmRequest) => Promise<boolean> {
  const showDialog = useShowDialog();
  return async ({ confirmLabel, isDestructive, ...request }) => {
    const variant = isDestructive ? 'danger' : 'primary';
    return (
      (await showDialog({ ...request, actions: [{ label: confirmLabel, value: true, variant }] })) ?? false
    );
  };
}
