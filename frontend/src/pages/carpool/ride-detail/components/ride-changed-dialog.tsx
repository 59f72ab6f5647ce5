import { formatRupees, type CarpoolRide } from '@humraah/contract';
import Route from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/components';
import { MatchEnds } from '@/features/carpool/ride-stops';
import { t } from '@/i18n';
import type { ChangeQuestion } from '../use-book-seats';

interface RideChangedDialogProps extends ChangeQuestion {
  ride: CarpoolRide;
  amountPaise: number;
}

/** Shows the passenger's part of the ride as it is now, and asks whether they still want it. */
export function RideChangedDialog({
  ride,
  amountPaise,
  seenBoardAt = ride.departAt,
  ...question
}: RideChangedDialogProps): ReactElement {
  return (
    <ConfirmDialog
      {...question}
      visible
      icon={Route}
      title={t('carpool.ride.changedTitle')}
      confirmLabel={t('carpool.ride.changedConfirm', { total: formatRupees(amountPaise) })}
    >
      {ride.match && <MatchEnds ride={ride} match={ride.match} day={seenBoardAt} />}
    </ConfirmDialog>
  );
}
