import { formatPhone, type EmergencyContact } from '@humraah/contract';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';

import { api } from '@/api/api';
import { Avatar, IconButton, MenuRow } from '@/components';
import { ConfirmAction } from '@/features/server-data/confirm-action';
import { t } from '@/i18n';

export function ContactRow({ contact }: { contact: EmergencyContact }): ReactElement {
  const { id, name, phone } = contact;
  const [isAsking, setIsAsking] = useState(false);

  return (
    <>
      <MenuRow
        leading={<Avatar name={name} size={40} />}
        label={name}
        caption={formatPhone(phone)}
        action={
          <IconButton
            icon={Trash2}
            label={t('profile.contacts.remove', { name })}
            onPress={() => setIsAsking(true)}
          />
        }
      />
      {isAsking && (
        <ConfirmAction
          destructive
          title={t('profile.contacts.removeQuestion', { name })}
          message={t('profile.contacts.removeMessage')}
          confirmLabel={t('common.remove')}
          run={() => api.removeContact({ id })}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
