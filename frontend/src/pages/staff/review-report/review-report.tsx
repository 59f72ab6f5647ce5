import type { ReactElement } from 'react';

import { Button, Card, Notice, Screen } from '@/components';
import { NoteSheet } from '@/features/server-data/note-sheet';
import { QueryView } from '@/features/server-data/query-view';
import { ReportSummary } from '@/features/staff/report-summary';
import { nameOf } from '@/features/trips/names';
import { t } from '@/i18n';
import type { ScreenProps } from '@/router/routes';
import { People } from './components/people';
import { ReportedPayments } from './components/reported-payments';
import { ReportedTrip } from './components/reported-trip';
import { useReviewReport } from './use-review-report';

export function ReviewReportPage(props: ScreenProps<'ReviewReport'>): ReactElement {
  const { query, ...screen } = useReviewReport(props);

  return (
    <Screen
      title={t('staff.report.title')}
      onRefresh={query.refetch}
      footer={
        query.data?.status === 'open' && (
          <Button label={t('staff.report.answer')} onPress={screen.openAnswer} />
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
            {screen.isAnswering && (
              <NoteSheet
                title={t('staff.report.answerTitle', {
                  name: nameOf({ name: report.reporterName }),
                })}
                subtitle={t('staff.report.answerHint')}
                field={{ label: t('staff.report.answerLabel'), multiline: true }}
                confirmLabel={t('staff.report.send')}
                send={screen.sendAnswer}
                doneMessage={t('staff.report.answered')}
                onDone={screen.backToQueue}
                draft={screen.draft}
                onClose={screen.closeAnswer}
              />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
