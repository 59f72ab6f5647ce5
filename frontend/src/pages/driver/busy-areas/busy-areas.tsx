import LocateOff from 'lucide-react-native/icons/locate-off';
import type { ReactElement } from 'react';

import { Chip, ChipRow, MapScreen, MenuGroup, Notice, Skeleton, Text } from '@/components';
import { DemandMap } from '@/features/driver/demand-map';
import { QueryView } from '@/features/server-data/query-view';
import { t } from '@/i18n';
import { formatTime } from '@/i18n/format';
import { AreaRow } from './components/area-row';
import { useBusyAreas } from './use-busy-areas';

const MIN_MAP_HEIGHT = 260;

export function BusyAreasPage(): ReactElement {
  const { query, position, demand, hours, hour, chooseHour } = useBusyAreas();

  const areas = (
    <>
      <ChipRow>
        {[undefined, ...hours].map((each) => (
          <Chip
            key={each ?? 'all'}
            label={each ? formatTime(each) : t('busyAreas.allHours')}
            selected={each === hour}
            onPress={() => chooseHour(each)}
          />
        ))}
      </ChipRow>
      <MenuGroup>
        {demand.map((area, idx) => (
          <AreaRow key={idx} area={area} />
        ))}
      </MenuGroup>
      <Text variant="caption">{t('busyAreas.rule')}</Text>
    </>
  );
  const noAreas = (
    <Notice tone="neutral" title={t('busyAreas.none')} message={t('busyAreas.rule')} />
  );

  return (
    <MapScreen
      minMapHeight={MIN_MAP_HEIGHT}
      renderMap={(covered) => (
        <DemandMap position={position} demand={demand} areasInView={8} padding={covered} />
      )}
    >
      <Text role="heading" variant="headline">
        {t('busyAreas.title')}
      </Text>
      {position ? (
        <QueryView query={query} skeleton={<Skeleton height={160} radius={12} />}>
          {(all) => (all.length > 0 ? areas : noAreas)}
        </QueryView>
      ) : (
        <Notice tone="warning" icon={LocateOff} message={t('busyAreas.noPosition')} />
      )}
    </MapScreen>
  );
}
