import { expiryDateSchema, type DocumentCase } from '@humraah/contract';
import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useState, type ReactElement } from 'react';

import { api } from '@/api/api';
import { Button } from '@/components';
import { NoteSheet } from '@/features/server-data/note-sheet';
import { t } from '@/i18n';

interface ApproveWithExpiryProps {
  document: DocumentCase;
  /** A document that had a date before is approved only in this way. */
  isMainAction?: boolean;
}

/** Approves a licence or an RC, and records its last valid day. */
export function ApproveWithExpiry({
  document,
  isMainAction,
}: ApproveWithExpiryProps): ReactElement {
  const { id, plateHolderName: holder } = document;
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  // The text is kept, since the verifier may close the sheet to read the photo again.
  const [typed, setTyped] = useState(document.expiresOn?.split('-').reverse().join('/') ?? '');
  const movesPlate = holder !== null;

  function close(unsentText: string): void {
    setTyped(unsentText);
    setIsOpen(false);
  }

  return (
    <>
      {isMainAction ? (
        <Button grow label={t('staff.document.approve')} onPress={() => setIsOpen(true)} />
      ) : (
        <Button
          variant="quiet"
          size="small"
          icon={CalendarCheck}
          label={t('staff.document.expiry.open')}
          onPress={() => setIsOpen(true)}
        />
      )}
      {isOpen && (
        <NoteSheet
          title={t('staff.document.expiry.title')}
          subtitle={
            movesPlate
              ? t('staff.document.plate.outcome', { holder })
              : t('staff.document.expiry.hint')
          }
          field={{
            label: t('staff.document.expiry.label'),
            keyboardType: 'numbers-and-punctuation',
          }}
          schema={expiryDateSchema}
          draft={typed}
          confirmLabel={t(movesPlate ? 'staff.document.plate.confirm' : 'staff.document.approve')}
          send={(expiresOn) => api.approveDocument({ id, expiresOn, movesPlate })}
          doneMessage={t('staff.document.approved')}
          onDone={navigation.goBack}
          onClose={close}
        />
      )}
    </>
  );
}
