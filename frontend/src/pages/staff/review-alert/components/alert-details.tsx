import type { AlertCase } from '@humraah/contract';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';

import { Notice, Text } from '@/components';
import { t } from '@/i18n';
import { formatDayTime, formatTime } from '@/i18n/format';

/** Says what has happened so far, and what staff should not take for granted. */
export function AlertDetails({ alert }: { alert: AlertCase }): ReactElement {
  const { causes, sos, checkAnswer, reportTexts, closingNote, closedAt, trip } = alert;
  const driver = trip.people.find(({ id }) => id === trip.vehicle?.ownerId);
  const sentences = [
    ...causes.map((cause) => t(`alerts.cause.${cause}.body`)),
    checkAnswer === 'none' && t('alerts.checkAnswer.none'),
    sos && t('alerts.texted', { count: sos.textedCount }),
    driver?.accountState === 'deleted' && t('alerts.driverDeleted'),
  ];
  return (
    <>
      <Text>{sentences.filter(Boolean).join(' ')}</Text>
      {reportTexts.map((text, idx) => (
        <Text key={idx} weight="medium">{`“${text}”`}</Text>
      ))}
      {closingNote ? (
        <Notice tone="neutral" title={t('alerts.close.note')} message={closingNote} />
      ) : null}
      {!closedAt && sos?.safeAt && (
        <Notice
          tone="brand"
          icon={ShieldCheck}
          message={t('alerts.saidSafe', { time: formatTime(sos.safeAt) })}
        />
      )}
      {!closedAt && checkAnswer === 'fine' && (
        <Notice tone="brand" icon={ShieldCheck} message={t('alerts.checkAnswer.fine')} />
      )}
      {!closedAt && checkAnswer === 'help' && (
        <Notice tone="danger" message={t('alerts.checkAnswer.help')} />
      )}
      {!closedAt && alert.role === 'rider' && trip.guestName ? (
        <Notice message={t('alerts.forGuest', { guest: trip.guestName, name: alert.user.name })} />
      ) : null}
      {!closedAt && sos && !sos.position && (
        <Notice tone="warning" icon={MapPinOff} message={t('alerts.noPhonePosition')} />
      )}
      {!closedAt && trip.endedAt && (
        <Notice
          tone="warning"
          message={t('alerts.tripEnded', { time: formatDayTime(trip.endedAt) })}
        />
      )}
    </>
  );
}
