import { MAX_EMERGENCY_CONTACTS } from '@humraah/contract';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import type { ReactElement } from 'react';

import { AddButton, EmptyState, Screen, Text } from '@/components';
import { QueryView } from '@/features/server-data/query-view';
import { t } from '@/i18n';
import { ContactCard } from './components/contact-card';
import { ContactSheet } from './components/contact-sheet';
import { useEmergencyContacts } from './use-emergency-contacts';

export function EmergencyContactsPage(): ReactElement {
  const { query, serverTextsSos, canAutoShare, isAdding, setIsAdding } = useEmergencyContacts();
  const purpose = t(serverTextsSos ? 'profile.contacts.purpose' : 'sos.contactsBySmsApp');
  const add = { label: t('profile.contacts.add'), onPress: () => setIsAdding(true) };

  return (
    <Screen title={t('profile.contacts.title')} onRefresh={query.refetch}>
      <QueryView query={query}>
        {(contacts) =>
          contacts.length === 0 ? (
            <EmptyState
              icon={HeartHandshake}
              title={t('profile.contacts.none')}
              message={purpose}
              action={add}
            />
          ) : (
            <>
              <Text color="textSecondary">{purpose}</Text>
              {contacts.map((contact) => (
                <ContactCard key={contact.id} contact={contact} canAutoShare={canAutoShare} />
              ))}
              {contacts.length < MAX_EMERGENCY_CONTACTS ? (
                <AddButton {...add} />
              ) : (
                <Text variant="caption" align="center">
                  {t('profile.contacts.full', { count: MAX_EMERGENCY_CONTACTS })}
                </Text>
              )}
            </>
          )
        }
      </QueryView>
      {isAdding && <ContactSheet onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}
