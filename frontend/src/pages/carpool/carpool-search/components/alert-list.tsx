import { istMoment, type RideAlert } from '@humraah/contract';
import BellRing from 'lucide-react-native/icons/bell-ring';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

import { api } from '@/api/api';
import { useRideAlerts } from '@/api/carpool';
import { useAction } from '@/api/use-action';
import { Column, IconButton, MenuGroup, MenuRow, SectionTitle } from '@/components';
import { describeJourney } from '@/features/carpool/describe-match';
import { t } from '@/i18n';
import { formatDay } from '@/i18n/format';
import type { SearchForm } from '../use-carpool-search';

interface AlertListProps {
  onChoose: SearchForm['change'];
}

export function AlertList({ onChoose }: AlertListProps): ReactElement | null {
  const alerts = useRideAlerts().data ?? [];
  if (alerts.length === 0) return null;
  return (
    <Column gap="sm">
      <SectionTitle title={t('carpool.alert.list')} />
      <MenuGroup>
        {alerts.map((alert) => (
          <AlertRow key={alert.id} alert={alert} onChoose={onChoose} />
        ))}
      </MenuGroup>
    </Column>
  );
}

function AlertRow({
  alert: { id, ...search },
  onChoose,
}: AlertListProps & { alert: RideAlert }): ReactElement {
  const remove = useAction(api.removeRideAlert);
  const route = describeJourney(search);
  return (
    <MenuRow
      icon={BellRing}
      label={route}
      value={search.womenOnly ? t('companions.women.only') : undefined}
      caption={`${formatDay(istMoment(search.date))} · ${t('common.seats', { count: search.seats })}`}
      action={
        <IconButton
          icon={X}
          label={t('carpool.alert.removeFor', { route })}
          loading={remove.isPending}
          onPress={() => remove.mutate({ id })}
        />
      }
      onPress={() => onChoose(search)}
    />
  );
}
