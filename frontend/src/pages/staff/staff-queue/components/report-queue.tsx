import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { api } from '@/api/api';
import { Card } from '@/components';
import { ReportSummary } from '@/features/staff/report-summary';
import { QueueList } from './queue-list';

export function ReportQueue(): ReactElement {
  const navigation = useNavigation();
  return (
    <QueueList queue="reports" load={api.listOpenReports}>
      {(report) => (
        <Card onPress={() => navigation.navigate('ReviewReport', { id: report.id })}>
          <ReportSummary report={report} numberOfLines={2} />
        </Card>
      )}
    </QueueList>
  );
}
