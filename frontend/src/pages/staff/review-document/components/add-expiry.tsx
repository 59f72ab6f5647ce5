import { expiryDateSchema } from '@humraah/contract';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { api } from '@/api/api';
import { Button } from '@/components';
import { NoteSheet } from '@/features/server-data/note-sheet';
import { t } from '@/i18n';

/** Records the last valid day of a licence or an RC that was approved without one. */
export function AddExpiry({ id }: { id: string }): ReactElement {
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const [typed, setTyped] = useState('');

  function close(unsentText: string): void {
    setTyped(unsentText);
    setIsOpen(false);
  }

  return (
    <>
      <Button label={t('staff.document.expiry.add')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <NoteSheet
          title={t('staff.document.expiry.title')}
          subtitle={t('staff.document.expiry.addHint')}
          field={{
            label: t('staff.document.expiry.label'),
            keyboardType: 'numbers-and-punctuation',
          }}
          schema={expiryDateSchema}
          draft={typed}
          confirmLabel={t('staff.document.expiry.save')}
          send={(expiresOn) => api.approveDocument({ id, expiresOn })}
          doneMessage={t('staff.document.expiry.saved')}
          onDone={navigation.goBack}
          onClose={close}
        />
      )}
    </>
  );
}
