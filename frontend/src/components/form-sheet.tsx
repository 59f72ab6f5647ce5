import { useState, type ReactElement, type ReactNode } from 'react';

import { t } from '@/i18n';
import { ConfirmDialog } from './confirm-dialog';
import { Sheet } from './sheet';

interface FormSheetProps {
  title: string;
  subtitle?: string;
  hasUnsavedText: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** Asks before its typed text is lost. The sheet is open for as long as it is mounted. */
export function FormSheet({ hasUnsavedText, onClose, ...sheet }: FormSheetProps): ReactElement {
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <Sheet
        {...sheet}
        visible
        closesOnDrag={!hasUnsavedText}
        onClose={hasUnsavedText ? () => setIsAsking(true) : onClose}
      />
      <ConfirmDialog
        visible={isAsking}
        destructive
        title={t('profile.unsaved.title')}
        confirmLabel={t('profile.unsaved.discard')}
        cancelLabel={t('profile.unsaved.keep')}
        onConfirm={onClose}
        onCancel={() => setIsAsking(false)}
      />
    </>
  );
}
