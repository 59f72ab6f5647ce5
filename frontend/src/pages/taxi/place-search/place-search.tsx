import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button, Card, Chip, Column, Row, Screen, stopKindAt } from '@/components';
import { PlaceChoices } from '@/features/places/place-choices';
import { RouteMap } from '@/features/places/route-map';
import { PickupTimeChip } from '@/features/taxi/pickup-time-chip';
import { t } from '@/i18n';
import type { ScreenProps } from '@/router/routes';
import { StopRow } from './components/stop-row';
import { useStyles } from './place-search.style';
import { usePlaceSearch } from './use-place-search';

const MAP_HEIGHT = 280;

export function PlaceSearchPage({ route: { params } }: ScreenProps<'PlaceSearch'>): ReactElement {
  const styles = useStyles();
  const { scrollRef, ...search } = usePlaceSearch(params?.focus);
  const { stops, route, activeIdx, typed } = search;
  // A long list of stops would push the matches under the keyboard.
  const showsOnlyActive = typed !== '' && stops.length > 2;

  return (
    <Screen
      scrollRef={scrollRef}
      title={t('taxi.stops.title')}
      padded={false}
      footer={
        route &&
        !typed && (
          <Button label={t('taxi.stops.seeFares')} onPress={() => search.showFares(route)} />
        )
      }
    >
      <View style={styles.editor}>
        {stops.map((_, idx) =>
          showsOnlyActive && idx !== activeIdx ? null : (
            <StopRow key={idx} idx={idx} search={search} />
          ),
        )}
        {!typed && (
          <Row wrap style={styles.options}>
            <PickupTimeChip scheduledAt={search.scheduledAt} onChange={search.setScheduledAt} />
            {search.canAddStop && (
              <Chip icon={Plus} label={t('taxi.stops.add')} onPress={search.addStop} />
            )}
          </Row>
        )}
      </View>
      <Column gap="md" style={styles.choices}>
        {activeIdx !== null && (
          <PlaceChoices
            typed={typed}
            here={search.here}
            kind={stopKindAt(activeIdx, stops.length)}
            near={stops[activeIdx - 1] ?? stops[0] ?? undefined}
            pinAt={stops[activeIdx] ?? undefined}
            hideHere={activeIdx > 0}
            onChoose={search.choose}
          />
        )}
        {activeIdx === null && route && (
          <Card padded={false}>
            <RouteMap stops={route} height={MAP_HEIGHT} />
          </Card>
        )}
      </Column>
    </Screen>
  );
}
