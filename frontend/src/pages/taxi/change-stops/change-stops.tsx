import type { TaxiTrip } from '@humraah/contract';
import type { ReactElement } from 'react';

import { useTaxiTrip } from '@/api/taxi';
import { useCarFeed } from '@/api/tracking';
import { Column, MapScreen, Screen, Text } from '@/components';
import { RouteMap } from '@/features/places/route-map';
import { QueryView } from '@/features/server-data/query-view';
import { t } from '@/i18n';
import type { ScreenProps } from '@/router/routes';
import { ChangeFooter, ChangeNotice } from './components/change-summary';
import { StopsAhead } from './components/stops-ahead';
import { useChangeStops } from './use-change-stops';

/** Lets the rider of a live taxi change where it goes, and shows the new estimate first. */
export function ChangeStopsPage({ route }: ScreenProps<'ChangeStops'>): ReactElement {
  const query = useTaxiTrip(route.params.tripId);
  if (query.data) return <StopsEditor trip={query.data} />;
  return (
    <Screen title={t('stopChanges.title')}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}

function StopsEditor({ trip }: { trip: TaxiTrip }): ReactElement {
  const page = useChangeStops(trip);
  const car = useCarFeed(trip.id);
  const { stops, polyline } = page.quote ?? trip;
  return (
    <MapScreen
      renderMap={(covered) => (
        <RouteMap stops={stops} polyline={polyline} car={car} padding={covered} />
      )}
      footer={<ChangeFooter trip={trip} page={page} />}
    >
      <Column>
        <Text role="heading" variant="headline">
          {t('stopChanges.title')}
        </Text>
        {!page.isChanged && <Text color="textSecondary">{t('stopChanges.hint')}</Text>}
      </Column>
      <StopsAhead firstIdx={page.fixed.length} stops={page.ahead} onChange={page.setAhead} />
      <ChangeNotice page={page} />
    </MapScreen>
  );
}
