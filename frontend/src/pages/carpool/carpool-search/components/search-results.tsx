import { useFocusEffect } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useCallback, useEffect, type ReactElement } from 'react';
import { BackHandler, View } from 'react-native';

import type { RideSearch } from '@/api/carpool';
import { IconButton, Row, Screen } from '@/components';
import { t } from '@/i18n';
import { rememberSearch } from '@/store/recent-searches-store';
import { useStyles } from '../carpool-search.style';
import type { SearchForm } from '../use-carpool-search';
import { DayStrip } from './day-strip';
import { JourneyFields } from './journey-fields';
import { RideList } from './ride-list';

export function SearchResults({
  form,
  search,
}: {
  form: SearchForm;
  search: RideSearch;
}): ReactElement {
  const styles = useStyles();
  const { origin, destination, seats } = search;
  const { change, clear } = form;

  useEffect(() => rememberSearch({ origin, destination, seats }), [origin, destination, seats]);

  // Android's back button does what the arrow does, instead of leaving the tab.
  useFocusEffect(
    useCallback(() => {
      const back = BackHandler.addEventListener('hardwareBackPress', () => {
        clear();
        return true;
      });
      return () => back.remove();
    }, [clear]),
  );

  return (
    <Screen
      scroll={false}
      toolbar={
        <View style={styles.toolbar}>
          <Row gap="xs" align="flex-start" style={styles.toolbarRow}>
            <IconButton icon={ArrowLeft} label={t('common.back')} onPress={clear} />
            <View style={styles.well}>
              <JourneyFields origin={origin} destination={destination} onChange={change} />
            </View>
          </Row>
          <DayStrip form={form} />
        </View>
      }
    >
      <RideList search={search} onChangeSeats={(count) => change({ seats: count })} />
    </Screen>
  );
}
