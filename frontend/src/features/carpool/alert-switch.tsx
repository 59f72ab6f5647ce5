import BellPlus from 'lucide-react-native/icons/bell-plus';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';

import { api } from '@/api/api';
import { useRideAlerts, type RideSearch } from '@/api/carpool';
import { useAction } from '@/api/use-action';
import { Button, Notice } from '@/components';
import { device } from '@/device/current';
import { t } from '@/i18n';
import { isSameJourney } from '@/store/recent-searches-store';

/** Sets an alert for a search that found nothing, or shows the one that is set. */
export function AlertSwitch({ search }: { search: RideSearch }): ReactElement {
  const add = useAction(api.addRideAlert, { onSuccess: askToNotify });
  const remove = useAction(api.removeRideAlert);
  const alert = useRideAlerts().data?.find(
    (each) =>
      isSameJourney(each, search) &&
      each.date === search.date &&
      each.seats === search.seats &&
      each.womenOnly === Boolean(search.womenOnly),
  );

  if (!alert) {
    return (
      <Button
        variant="tonal"
        icon={BellPlus}
        label={t('carpool.alert.add')}
        loading={add.isPending}
        onPress={() => add.mutate(search)}
      />
    );
  }
  return (
    <Notice
      tone="brand"
      icon={BellRing}
      title={t('carpool.alert.on')}
      message={t('carpool.alert.onHint')}
      action={{
        label: t('carpool.alert.remove'),
        loading: remove.isPending,
        onPress: () => remove.mutate({ id: alert.id }),
      }}
    />
  );
}

async function askToNotify(): Promise<void> {
  const { notifications } = device();
  if ((await notifications.getPermission()) === 'undetermined')
    await notifications.requestPermission();
}
