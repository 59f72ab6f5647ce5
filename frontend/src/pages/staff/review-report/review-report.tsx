import { useState, type ReactElement } from 'react';

import { api } from '@/api/api';
import { useReportCase } from '@/api/staff';
import { Button, Card, Notice, Screen } from '@/components';
import { QueryView } from '@/features/server-data/query-view';
import { NoteSheet } from '@/features/server-data/note-sheet';
import { ReportSummary } from '@/features/staff/report-summary';
import { nameOf } from '@/features/trips/names';
import { t } from '@/i18n';
import type { ScreenProps } from '@/router/routes';
import { People } from './components/people';
import { ReportedPayments } from './components/reported-payments';
import { ReportedTrip } from './components/reported-trip';

export function ReviewReportPage({ navigation, route }: ScreenProps<'ReviewReport'>): ReactElement {
  const { id } = route.params;
  const query = useReportCase(id);
  const [isAnswering, setIsAnswering] = useState(false);
  // The unsent answer is kept while the sheet is closed to look at the trip or to refund it.
  const [draft, setDraft] = useState('');

  function backToQueue(): void {
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <Screen
      title={t('staff.report.title')}
      onRefresh={query.refetch}
      footer={
        query.data?.status === 'open' && (
          <Button label={t('staff.report.answer')} onPress={() => setIsAnswering(true)} />
        )
      }
    >
      <QueryView query={query}>
        {(report) => (
          <>
            <Card>
              <ReportSummary report={report} />
              {report.answer ? (
                <Notice tone="brand" title={t('staff.report.answered')} message={report.answer} />
              ) : null}
            </Card>
            {report.payments.length > 0 && <ReportedPayments report={report} />}
            <ReportedTrip report={report} />
            <People trip={report.trip} />
            {isAnswering && (
              <NoteSheet
                title={t('staff.report.answerTitle', {
                  name: nameOf({ name: report.reporterName }),
                })}
                subtitle={t('staff.report.answerHint')}
                field={{ label: t('staff.report.answerLabel'), multiline: true }}
                confirmLabel={t('staff.report.send')}
                send={(answer) => api.answerReport({ id, answer })}
                doneMessage={t('staff.report.answered')}
                onDone={backToQueue}
                draft={draft}
                onClose={(unsentText) => {
                  setDraft(unsentText);
                  setIsAnswering(false);
                }}
              />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
