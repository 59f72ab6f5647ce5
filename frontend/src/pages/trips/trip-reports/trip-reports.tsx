import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';

import { useReports } from '@/api/trips';
import { EmptyState, Screen } from '@/components';
import { QueryView } from '@/features/server-data/query-view';
import { ReportCard } from '@/features/trips/reports-section';
import { ViewTripButton } from '@/features/trips/view-trip-button';
import { t } from '@/i18n';
import type { ScreenProps } from '@/router/routes';

/** Shows the user's reports on a trip with their answers, whatever their role and the trip's state. */
export function TripReportsPage({ route }: ScreenProps<'TripReports'>): ReactElement {
  const query = useReports(route.params.id);
  return (
    <Screen
      title={t('trips.report.listTitle')}
      onRefresh={query.refetch}
      footer={<ViewTripButton trip={route.params} />}
    >
      <QueryView query={query}>
        {(reports) =>
          reports.length === 0 ? (
            <EmptyState icon={Flag} title={t('trips.report.none')} />
          ) : (
            reports.map((report) => <ReportCard key={report.id} report={report} />)
          )
        }
      </QueryView>
    </Screen>
  );
}
