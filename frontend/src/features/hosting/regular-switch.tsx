import type { Booking } from '@humraah/contract';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import type { ReactElement } from 'react';

import { api } from '@/api/api';
import { useIsOnline } from '@/api/connection';
import { useRegulars } from '@/api/hosting';
import { useAction } from '@/api/use-action';
import { SwitchRow } from '@/components';
import { t } from '@/i18n';
import { namePassengers } from './wording';

/** Marks a booking's passenger as one of the host's regulars. */
export function RegularSwitch({ booking }: { booking: Booking }): ReactElement {
  const isOnline = useIsOnline();
  const regulars = useRegulars().data;
  const id = booking.passengerId;
  const isRegular = regulars?.some((regular) => regular.id === id) ?? false;
  const change = useAction((isOn: boolean) =>
    isOn ? api.addRegular({ id }) : api.removeRegular({ id }),
  );

  return (
    <SwitchRow
      icon={UserRoundCheck}
      tone="brand"
      label={t('series.regulars.mark', { name: namePassengers(booking) })}
      caption={t('series.regulars.markHint')}
      value={change.isPending ? change.variables : isRegular}
      disabled={!isOnline || !regulars || change.isPending}
      onChange={(isOn) => change.mutate(isOn)}
    />
  );
}
