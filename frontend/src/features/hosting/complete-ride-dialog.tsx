import { formatRupees, hasStopsLeft } from '@humraah/contract';
import Banknote from 'lucide-react-native/icons/banknote';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';

import { api } from '@/api/api';
import { useRideBookings, useSeatVerdicts } from '@/api/carpool';
import { useRules } from '@/api/config';
import { useAction } from '@/api/use-action';
import { Column, ConfirmDialog, Notice } from '@/components';
import { sendBacklog } from '@/features/tracking';
import { t } from '@/i18n';
import { formatDuration } from '@/i18n/format';
import { filterByVerdict, sumToCollect } from './bookings';
import type { RideButtonProps } from './start-ride-button';
import { namePassengers } from './wording';

/**
 * Asks the host to confirm, and names the passengers who were not seen to ride or have yet to pay.
 */
export function CompleteRideDialog({
  ride,
  onDone,
  onCancel,
}: Pick<RideButtonProps, 'ride' | 'onDone'> & { onCancel: () => void }): ReactElement {
  const { denialWindowS } = useRules().carpool;
  const bookings = useRideBookings(ride.id).data ?? [];
  // The server judges each booking by the pings that it has, so the queued pings are sent first.
  const verdicts = useSeatVerdicts(ride.id, sendBacklog);
  const complete = useAction(
    async () => {
      await sendBacklog();
      return api.completeRide({ id: ride.id });
    },
    { onSuccess: onDone },
  );

  const unknown = filterByVerdict(bookings, verdicts.data ?? [], 'unknown');
  const neverCame = filterByVerdict(bookings, verdicts.data ?? [], 'never_came');
  const unpaid = bookings.filter((each) => sumToCollect(each) > 0 && !neverCame.includes(each));
  const isDoubtful = verdicts.isError || unknown.length + neverCame.length > 0;
  const advice = t(hasStopsLeft(ride) ? 'hosting.complete.early' : 'hosting.complete.body');

  return (
    <ConfirmDialog
      visible
      icon={isDoubtful ? undefined : Flag}
      destructive={isDoubtful}
      title={t('hosting.complete.title')}
      message={isDoubtful ? undefined : advice}
      confirmLabel={t('hosting.complete.confirm')}
      cancelLabel={t('hosting.complete.keepDriving')}
      loading={verdicts.isLoading || complete.isPending}
      onConfirm={() => complete.mutate()}
      onCancel={onCancel}
    >
      {(isDoubtful || unpaid.length > 0) && (
        <Column gap="sm">
          {verdicts.isError && <Notice tone="warning" message={t('hosting.complete.unchecked')} />}
          {neverCame.length > 0 && (
            <Notice
              tone="danger"
              title={t('hosting.complete.neverCameTitle', { names: namePassengers(...neverCame) })}
              message={t('hosting.complete.neverCame')}
            />
          )}
          {unknown.length > 0 && (
            <Notice
              tone="warning"
              title={t('hosting.complete.unknownTitle', { names: namePassengers(...unknown) })}
              message={t('hosting.complete.unknown', { duration: formatDuration(denialWindowS) })}
            />
          )}
          {unpaid.length > 0 && (
            <Notice
              tone="warning"
              icon={Banknote}
              message={t('hosting.complete.unpaid', {
                amount: formatRupees(sumToCollect(...unpaid)),
                names: namePassengers(...unpaid),
              })}
            />
          )}
        </Column>
      )}
    </ConfirmDialog>
  );
}
