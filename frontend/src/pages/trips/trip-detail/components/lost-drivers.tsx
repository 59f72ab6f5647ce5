import type { TaxiTrip } from '@humraah/contract';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactElement } from 'react';

import { Notice } from '@/components';
import { firstNameOf } from '@/features/trips/names';
import { t } from '@/i18n';

export function LostDrivers({ trip }: { trip: TaxiTrip }): ReactElement[] {
  return trip.lostDrivers.map(({ name, reason }, idx) => (
    <Notice
      key={idx}
      tone="neutral"
      icon={UserRoundX}
      title={t('trips.detail.lostDriver', { name: firstNameOf(name) || t('trips.detail.aDriver') })}
      message={t(`trips.detail.reason.${reason}`)}
    />
  ));
}
