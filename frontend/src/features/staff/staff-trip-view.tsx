import { useNavigation } from '@react-navigation/native';
import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useState, type ReactElement } from 'react';

import { api } from '@/api/api';
import { Card, DetailRow, MenuGroup, MenuRow } from '@/components';
import { NoteSheet } from '@/features/server-data/note-sheet';
import { t } from '@/i18n';
import { formatDayTime } from '@/i18n/format';
import { FoundTripSummary } from './found-trip-summary';
import { StaffTripMap, type StaffTripMapProps } from './staff-trip-map';
import { TripPeople } from './trip-people';

/** Shows staff a trip's map, people and car, with all that they can do about it. */
export function StaffTripView({ trip, ...sos }: StaffTripMapProps): ReactElement {
  const navigation = useNavigation();
  const [isOpeningCase, setIsOpeningCase] = useState(false);
  const { id: tripRef, endedAt } = trip;

  async function openCase(reason: string): Promise<void> {
    navigation.navigate('ReviewReport', await api.openTripCase({ tripRef, reason }));
  }

  return (
    <>
      <StaffTripMap trip={trip} {...sos} />
      <TripPeople trip={trip} />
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
