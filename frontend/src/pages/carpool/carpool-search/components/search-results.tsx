import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { RideSearch } from '@/api/carpool';
import { IconButton, Row, Screen } from '@/components';
import { JourneyFields } from '@/features/carpool/journey-fields';
import { t } from '@/i18n';
import { useStyles } from '../carpool-search.style';
import type { SearchForm } from '../use-carpool-search';
import { DayStrip } from './day-strip';
import { RideList } from './ride-list';

export function SearchResults({
  form,
  search,
}: {
  form: SearchForm;
  search: RideSearch;
}): ReactElement {
  const styles = useStyles();
  const { origin, destination } = search;
  const { change, clear } = form;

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
      <RideList search={search} onChange={change} />
    </Screen>
  );
}
