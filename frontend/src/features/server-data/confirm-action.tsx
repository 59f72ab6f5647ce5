import type { ReactElement } from 'react';

import { showFailure } from '@/api/describe-failure';
import { useAction } from '@/api/use-action';
import { ConfirmDialog } from '@/components/confirm-dialog';

interface ConfirmActionProps {
  title: string;
  message: string;
  confirmLabel: string;
  destructive?: boolean;
  run: () => Promise<unknown>;
  onClose: () => void;
}

/** Asks the user to confirm, and then calls the server. It is open for as long as it is mounted. */
export function ConfirmAction({ run, onClose, ...dialog }: ConfirmActionProps): ReactElement {
  const action = useAction(run, {
    onSuccess: onClose,
    onError: (error) => {
      onClose();
      showFailure(error);
    },
  });
  return (
    <ConfirmDialog
      {...dialog}
      visible
      loading={action.isPending}
      onConfirm={() => action.mutate()}
      onCancel={onClose}
    />
  );
}
