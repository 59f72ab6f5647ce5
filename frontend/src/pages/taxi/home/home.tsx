import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, IconButton, MapScreen, Text, Touchable } from '@/components';
import { device } from '@/device/current';
import { TaxiQuestion } from '@/features/commutes/taxi-question';
import { LocationNotice } from '@/features/places/location-notice';
import { PickupTimeChip } from '@/features/taxi/pickup-time-chip';
import { t } from '@/i18n';
import { Greeting } from './components/greeting';
import { NextTrip } from './components/next-trip';
import { PickupRow } from './components/pickup-row';
import { Shortcuts } from './components/shortcuts';
import { TodaysLeg } from './components/todays-leg';
import { useStyles } from './home.style';
import { useHome } from './use-home';

/** The map shows this much ground, so that the nearest free cars are in view. */
const MAP_SPAN_M = 2200;

export function HomePage(): ReactElement {
  const { Map } = device();
  const styles = useStyles();
  const {
    here,
    centre,
    recentre,
    scheduledAt,
    setScheduledAt,
    search,
    goTo,
    todaysLeg,
    ...details
  } = useHome();
  return (
    <MapScreen
      floating
      top={<Greeting />}
      renderMap={(covered) =>
        // The map waits until the card has been measured, so that it does not open with a jump.
        covered.bottom > 0 && (
          <Map
            centre={centre}
            centreSpanM={MAP_SPAN_M}
            nearbyCars={details.nearbyCars}
            userPosition={here.position}
            padding={covered}
            accessibilityLabel={t('taxi.home.map')}
          />
        )
      }
      mapButtons={
        here.position && (
          <IconButton
            variant="floating"
            icon={LocateFixed}
            label={t('taxi.home.locate')}
            onPress={recentre}
          />
        )
      }
    >
      {todaysLeg && <TaxiQuestion {...todaysLeg} />}
      <PickupRow here={here} onPress={() => search('pickup')} />
      <View style={styles.searchBar}>
        <Touchable onPress={() => search('dropoff')} style={styles.whereTo}>
          <Icon icon={Search} color="primary" size={22} />
          <Text variant="title">{t('taxi.home.whereTo')}</Text>
        </Touchable>
        <View style={styles.time}>
          <PickupTimeChip scheduledAt={scheduledAt} onChange={setScheduledAt} />
        </View>
      </View>
      <LocationNotice here={here} />
      <Shortcuts pickup={here.place} fares={details.fares} onChoose={goTo}>
        {todaysLeg && !todaysLeg.leg.question && <TodaysLeg {...todaysLeg} />}
        {details.nextTrip && <NextTrip trip={details.nextTrip} />}
      </Shortcuts>
    </MapScreen>
  );
}
