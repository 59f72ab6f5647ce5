import CarFront from 'lucide-react-native/icons/car-front';
import History from 'lucide-react-native/icons/history';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { useOfferedRides } from '@/api/hosting';
import { Button, EmptyState, Screen, Tabs } from '@/components';
import { PagedListView } from '@/features/server-data/paged-list-view';
import { t } from '@/i18n';
import type { ScreenProps } from '@/router/routes';
import { OfferedRideCard } from './components/offered-ride-card';
import { RegularsButton } from './components/regulars-button';
import { WaitingForHost } from './components/waiting-for-host';

const TABS = ['upcoming', 'past'] as const;
const EMPTY_ICONS = { upcoming: CarFront, past: History };

export function OfferedRidesPage({ route, navigation }: ScreenProps<'OfferedRides'>): ReactElement {
  const when = route.params?.when ?? 'upcoming';
  const rides = useOfferedRides(when);

  return (
    <Screen
      title={t('hosting.list.title')}
      scroll={false}
      actions={<RegularsButton />}
      toolbar={
        <Tabs
          tabs={TABS.map((value) => ({ value, label: t(`hosting.list.${value}.tab`) }))}
          value={when}
          onChange={(chosen) => navigation.setParams({ when: chosen })}
        />
      }
      footer={
        <Button
          icon={Plus}
          label={t('hosting.offer.title')}
          onPress={() => navigation.navigate('OfferRide')}
        />
      }
    >
      <PagedListView
        key={when}
        list={rides}
        // The header is built anew when the rides arrive, which would undo a day left out before.
        header={when === 'upcoming' && !rides.isLoading ? <WaitingForHost /> : undefined}
        // The key keeps an open dialog from passing to another ride when a row is recycled.
        renderItem={({ item }) => <OfferedRideCard key={item.id} ride={item} />}
        empty={
          <EmptyState
            icon={EMPTY_ICONS[when]}
            title={t(`hosting.list.${when}.emptyTitle`)}
            message={t(`hosting.list.${when}.emptyBody`)}
          />
        }
      />
    </Screen>
  );
}
