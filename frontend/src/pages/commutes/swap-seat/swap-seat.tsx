import { formatRupees, istDate } from '@humraah/contract';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';

import { EmptyState, Screen } from '@/components';
import { RideCard } from '@/features/carpool/ride-card';
import { ConfirmAction } from '@/features/server-data/confirm-action';
import { QueryView } from '@/features/server-data/query-view';
import { t } from '@/i18n';
import { formatDayTime } from '@/i18n/format';
import type { ScreenProps } from '@/router/routes';
import { useSwapSeat } from './use-swap-seat';

export function SwapSeatPage(props: ScreenProps<'SwapSeat'>): ReactElement {
  const { leg, query, chosen, choose, swapTo } = useSwapSeat(props);
  const consequences = [
    leg?.bookingId && t('commutes.swap.losesSeat'),
    leg?.taxiTripId && t('commutes.swap.losesTaxi'),
    t(chosen?.instantBook ? 'commutes.swap.instant' : 'commutes.swap.request'),
    !chosen?.instantBook && !leg?.taxiTripId && t('commutes.swap.looksAgain'),
  ];

  return (
    <Screen
      title={t(leg?.seat ? 'commutes.swap.title' : 'commutes.swap.choose')}
      subtitle={leg && formatDayTime(leg.at)}
      onRefresh={query.refetch}
    >
      <QueryView query={query}>
        {(rides) =>
          leg && rides.length > 0 ? (
            rides.map((ride) => (
              <RideCard
                key={ride.id}
                ride={ride}
                search={{ ...leg, date: istDate(new Date(leg.at)), seats: 1 }}
                onPress={() => choose(ride)}
              />
            ))
          ) : (
            <EmptyState
              icon={Search}
              title={t('commutes.swap.none')}
              message={t('commutes.swap.noneHint')}
              action={{ label: t('commutes.swap.back'), onPress: props.navigation.goBack }}
            />
          )
        }
      </QueryView>
      {chosen && (
        <ConfirmAction
          title={t('commutes.swap.question', { name: chosen.host.name })}
          message={consequences.filter(Boolean).join(' ')}
          confirmLabel={t(chosen.instantBook ? 'commutes.swap.book' : 'commutes.swap.ask', {
            price: formatRupees(chosen.pricePerSeatPaise),
          })}
          run={() => swapTo(chosen)}
          onClose={() => choose(null)}
        />
      )}
    </Screen>
  );
}
