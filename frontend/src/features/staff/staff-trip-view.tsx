import type { LastSeenAt, StaffTrip } from '@humraah/contract';
import { useNavigation } from '@react-navigation/native';
import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useState, type ReactElement } from 'react';

import { api } from '@/api/api';
import { Card, Column, DetailRow, MenuGroup, MenuRow, Tag, Text } from '@/components';
import { NoteSheet } from '@/features/server-data/note-sheet';
import { PersonRow } from '@/features/trips';
import { t } from '@/i18n';
import { formatDayTime } from '@/i18n/format';
import { FoundTripSummary } from './found-trip-summary';
import { PersonActions } from './person-actions';
import { RingButton } from './ring-button';
import { StaffTripMap } from './staff-trip-map';

interface StaffTripViewProps {
  trip: StaffTrip;
  phone?: LastSeenAt | null;
}

/** Shows staff a trip's map, people and car, with all that they can do about it. */
export function StaffTripView({ trip, phone }: StaffTripViewProps): ReactElement {
  const navigation = useNavigation();
  const [isOpeningCase, setIsOpeningCase] = useState(false);
  const { id: tripRef, vehicle, endedAt, guestName } = trip;
  const rider = trip.people.find(({ role }) => role === 'rider');

  async function openCase(reason: string): Promise<void> {
    navigation.navigate('ReviewReport', await api.openTripCase({ tripRef, reason }));
  }

  return (
    <>
      <StaffTripMap trip={trip} phone={phone} />
      {guestName && rider ? (
        <Card>
          <Column>
            <Text variant="row">{guestName}</Text>
            <Text variant="caption">{t('alerts.person.guest', { name: rider.name })}</Text>
          </Column>
          <RingButton name={guestName} whose={{ id: rider.id, tripRef, ofGuest: true }} />
        </Card>
      ) : null}
      {trip.people.map((person) => (
        <Card key={person.id}>
          <PersonRow
            user={person}
            role={person.role}
            vehicle={person.id === vehicle?.ownerId ? vehicle : null}
            trailing={person.hasLeft && <Tag tone="warning" label={t('alerts.person.left')} />}
          />
          <PersonActions user={person} tripRef={tripRef} />
        </Card>
      ))}
      <MenuGroup>
        <MenuRow
          icon={MessageCircle}
          tone="info"
          label={t('alerts.chat.open')}
          caption={t('alerts.chat.logged')}
          onPress={() => navigation.navigate('StaffChat', { tripRef })}
        />
        <MenuRow
          icon={ClipboardPen}
          tone="warning"
          label={t('alerts.case.open')}
          caption={t('alerts.case.purpose')}
          onPress={() => setIsOpeningCase(true)}
        />
      </MenuGroup>
      <Card>
        <FoundTripSummary trip={trip} />
        {endedAt && (
          <DetailRow label={t('staff.report.step.ended')} value={formatDayTime(endedAt)} />
        )}
      </Card>
      {isOpeningCase && (
        <NoteSheet
          title={t('alerts.case.open')}
          subtitle={t('alerts.case.hint')}
          field={{ label: t('staff.reason'), multiline: true }}
          confirmLabel={t('alerts.case.confirm')}
          send={openCase}
          doneMessage={t('alerts.case.done')}
          onClose={() => setIsOpeningCase(false)}
        />
      )}
    </>
  );
}
