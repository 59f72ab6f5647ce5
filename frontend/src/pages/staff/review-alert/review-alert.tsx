import type { ReactElement } from 'react';

import { Button, Card, Screen } from '@/components';
import { ConfirmAction } from '@/features/server-data/confirm-action';
import { NoteSheet } from '@/features/server-data/note-sheet';
import { QueryView } from '@/features/server-data/query-view';
import { AlertSummary } from '@/features/staff/alert-summary';
import { StaffTripView } from '@/features/staff/staff-trip-view';
import { t } from '@/i18n';
import type { ScreenProps } from '@/router/routes';
import { AlertDetails } from './components/alert-details';
import { useReviewAlert } from './use-review-alert';

const READY_NOTES = ['safe', 'mistake', 'police'] as const;

export function ReviewAlertPage({ route }: ScreenProps<'ReviewAlert'>): ReactElement {
  // The strip can open another alert in this same screen, and a half-written note must not go with it.
  return <AlertScreen key={route.params.id} id={route.params.id} />;
}

function AlertScreen({ id }: { id: string }): ReactElement {
  const { query, step, openStep, ...screen } = useReviewAlert(id);

  return (
    <Screen
      title={t('alerts.one')}
      onRefresh={query.refetch}
      footer={
        step && (
          <Button
            variant={step === 'take' ? 'primary' : 'secondary'}
            label={t(`alerts.${step}.action`)}
            loading={screen.isTaking}
            onPress={screen.begin}
          />
        )
      }
    >
      <QueryView query={query}>
        {(alert) => (
          <>
            <Card>
              <AlertSummary alert={alert} />
              <AlertDetails alert={alert} />
            </Card>
            <StaffTripView
              trip={alert.trip}
              phone={alert.sos?.position}
              phoneOwner={alert.user.name}
            />
          </>
        )}
      </QueryView>
      {openStep === 'takeOver' && (
        <ConfirmAction
          title={t('alerts.takeOver.question', { name: query.data?.takenBy?.name ?? '' })}
          message={t('alerts.takeOver.message')}
          confirmLabel={t('alerts.takeOver.action')}
          run={screen.takeOver}
          onClose={() => screen.dismiss()}
        />
      )}
      {openStep === 'close' && (
        <NoteSheet
          title={t('alerts.close.title')}
          subtitle={t('alerts.close.hint')}
          field={{ label: t('alerts.close.note'), multiline: true }}
          suggestions={READY_NOTES.map((note) => ({
            label: t(`alerts.close.ready.${note}.label`),
            text: t(`alerts.close.ready.${note}.text`),
          }))}
          confirmLabel={t('alerts.close.confirm')}
          send={screen.close}
          doneMessage={t('alerts.close.done')}
          draft={screen.draft}
          onClose={screen.dismiss}
        />
      )}
    </Screen>
  );
}
