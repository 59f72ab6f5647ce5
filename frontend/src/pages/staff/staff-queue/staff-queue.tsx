import type { ReactElement } from 'react';

import type { QueueName } from '@/api/staff';
import { Screen } from '@/components';
import { t } from '@/i18n';
import type { ScreenProps } from '@/router/routes';
import { CommissionQueue } from './components/commission-queue';
import { DocumentQueue } from './components/document-queue';
import { PayoutQueue } from './components/payout-queue';
import { ReportQueue } from './components/report-queue';
import { UserQueue } from './components/user-queue';

const QUEUES: Record<QueueName, ReactElement> = {
  documents: <DocumentQueue />,
  reports: <ReportQueue />,
  flagged: <UserQueue standing="flagged" />,
  suspended: <UserQueue standing="suspended" />,
  indebted: <UserQueue standing="indebted" />,
  payouts: <PayoutQueue />,
  commission: <CommissionQueue />,
};

export function StaffQueuePage({ route }: ScreenProps<'StaffQueue'>): ReactElement {
  const { queue } = route.params;
  return (
    <Screen title={t(`staff.queues.${queue}.title`)} scroll={false}>
      {QUEUES[queue]}
    </Screen>
  );
}
