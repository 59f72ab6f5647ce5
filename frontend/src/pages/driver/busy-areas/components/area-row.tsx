import { addHours } from 'date-fns/addHours';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactElement } from 'react';

import { IconButton, MenuRow } from '@/components';
import { DEMAND_SIGNS } from '@/components/drawings/demand-marker';
import type { NearbyDemand } from '@/features/driver/use-nearby-demand';
import { openDirections } from '@/features/tracking/open-directions';
import { t } from '@/i18n';
import { formatDistance, formatTime } from '@/i18n/format';

export function AreaRow({ area }: { area: NearbyDemand }): ReactElement {
  const { kind, areaName, hourAt, riders, awayM } = area;
  const hour = `${formatTime(hourAt)} – ${formatTime(addHours(hourAt, 1))}`;
  return (
    <MenuRow
      {...DEMAND_SIGNS[kind]}
      label={`${areaName} · ${formatDistance(awayM)}`}
      caption={`${t(`busyAreas.${kind}`, { count: riders })}\n${hour}`}
      action={
        <IconButton
          variant="tonal"
          icon={Navigation}
          label={t('busyAreas.directions', { area: areaName })}
          onPress={() => void openDirections(area, 'driving')}
        />
      }
    />
  );
}
