import type { ReportCase, ReportedUser } from '@humraah/contract';
import { useState, type ReactElement } from 'react';

import { Button, Card, Tag } from '@/components';
import { RulingSheet } from '@/features/staff/ruling-sheet';
import { PersonRow } from '@/features/trips';
import { t } from '@/i18n';

export function People({ trip }: Pick<ReportCase, 'trip'>): ReactElement {
  const { traveller, driver, vehicle } = trip;
  const isTaxi = trip.kind === 'taxi';
  const [suspect, setSuspect] = useState<ReportedUser>();

  function stateOrSuspend(user: ReportedUser): ReactElement {
    const { accountState } = user;
    if (accountState !== 'active') {
      const tone = accountState === 'suspended' ? 'danger' : 'neutral';
      return <Tag status tone={tone} label={t(`staff.user.state.${accountState}`)} />;
    }
    return (
      <Button
        variant="quietDanger"
        size="small"
        label={t('staff.user.suspend.action')}
        onPress={() => setSuspect(user)}
      />
    );
  }

  return (
    <>
      {traveller && (
        <Card>
          <PersonRow user={traveller} role={isTaxi ? 'rider' : 'passenger'} />
          {stateOrSuspend(traveller)}
        </Card>
      )}
      {driver && (
        <Card>
          <PersonRow user={driver} role={isTaxi ? 'driver' : 'host'} vehicle={vehicle} />
          {stateOrSuspend(driver)}
        </Card>
      )}
      {suspect && (
        <RulingSheet verdict="suspend" user={suspect} onClose={() => setSuspect(undefined)} />
      )}
    </>
  );
}
