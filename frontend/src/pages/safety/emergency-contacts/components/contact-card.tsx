import { formatPhone, type EmergencyContact } from '@humraah/contract';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';

import { api } from '@/api/api';
import { Avatar, IconButton, MenuGroup, MenuRow } from '@/components';
import { ConfirmAction } from '@/features/server-data/confirm-action';
import { t } from '@/i18n';
import { AUTO_SHARE_ICONS, AutoShareSheet } from './auto-share-sheet';

interface ContactCardProps {
  contact: EmergencyContact;
  canAutoShare: boolean;
}

export function ContactCard({ contact, canAutoShare }: ContactCardProps): ReactElement {
  const { id, name, phone, autoShare } = contact;
  const [isAsking, setIsAsking] = useState(false);
  const [isChoosing, setIsChoosing] = useState(false);

  return (
    <>
      <MenuGroup>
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
        {canAutoShare && (
          <MenuRow
            icon={AUTO_SHARE_ICONS[autoShare]}
            tone={autoShare === 'never' ? 'neutral' : 'brand'}
            label={t('sos.autoShare.row')}
            caption={t(`sos.autoShare.${autoShare}.label`)}
            onPress={() => setIsChoosing(true)}
          />
        )}
      </MenuGroup>
      {isChoosing && <AutoShareSheet contact={contact} onClose={() => setIsChoosing(false)} />}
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
