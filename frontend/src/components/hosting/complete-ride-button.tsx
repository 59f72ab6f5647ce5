import { formatRupees, hasStopsLeft } from '@humraah/contract';
import Banknote from 'lucide-react-native/icons/banknote';
import Flag from 'lucide-react-native/icons/flag';
import { useState, type ReactElement } from 'react';

import { Button, ConfirmDialog, Notice } from '..';
import { api } from '../../api/api';
import { useRideBookings } from '../../api/carpool';
import { useIsOnline } from '../../api/connection';
import { useAction } from '../../api/use-action';
import { t } from '../../i18n';
import { flushPings } from '../tracking';
import { sumToCollect } from './bookings';
import type { RideButtonProps } from './start-ride-button';
import { namePassengers } from './wording';

export function CompleteRideButton({ ride, onDone, ...button }: RideButtonProps): ReactElement {
  const isOnline = useIsOnline();
  const [isAsking, setIsAsking] = useState(false);
  const unpaid =
    useRideBookings(ride.id).data?.filter((booking) => sumToCollect(booking) > 0) ?? [];
  const complete = useAction(
    async () => {
      // The route as driven is drawn from the pings that the server has.
      await flushPings();
      return api.completeRide({ id: ride.id });
    },
    { onSuccess: onDone },
  );

  return (
    <>
      <Button
        {...button}
        icon={Flag}
        label={t('hosting.complete.open')}
        disabled={!isOnline}
        onPress={() => setIsAsking(true)}
      />
      <ConfirmDialog
        visible={isAsking}
        icon={Flag}
        title={t('hosting.complete.title')}
        message={t(hasStopsLeft(ride) ? 'hosting.complete.early' : 'hosting.complete.body')}
        confirmLabel={t('hosting.complete.confirm')}
        cancelLabel={t('hosting.complete.keepDriving')}
        loading={complete.isPending}
        onConfirm={() => complete.mutate()}
        onCancel={() => setIsAsking(false)}
      >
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
      </ConfirmDialog>
    </>
  );
}
