import { formatRupees } from '@humraah/contract';
import type { ReactElement, ReactNode } from 'react';

import { Card, Column, Notice, Row, Text } from '@/components';
import { nameOf } from '@/features/trips/names';
import { t } from '@/i18n';
import { useSession } from '@/store/session-store';

interface TransferCardProps {
  userId: string;
  name: string;
  caption: string;
  amountPaise: number;
  /** These controls are hidden when the money is the staff member's own. */
  children: ReactNode;
}

export function TransferCard({
  userId,
  name,
  caption,
  amountPaise,
  children,
}: TransferCardProps): ReactElement {
  const isOwn = useSession((session) => session.userId === userId);
  return (
    <Card>
      <Row gap="md">
        <Column grow>
          <Text variant="row">{nameOf({ name })}</Text>
          <Text variant="caption">{caption}</Text>
        </Column>
        <Text variant="title">{formatRupees(amountPaise)}</Text>
      </Row>
      {isOwn ? <Notice tone="neutral" message={t('staff.ownCase')} /> : children}
    </Card>
  );
}
