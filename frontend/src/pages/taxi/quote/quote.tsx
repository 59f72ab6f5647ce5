import { formatRupees, type Place } from '@humraah/contract';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { isRefusal } from '@/api/api-error';
import { useRules } from '@/api/config';
import { useIsOnline } from '@/api/connection';
import { describeFailure } from '@/api/describe-failure';
import { Button, MapScreen, Notice } from '@/components';
import { OfflineReason } from '@/features/server-data/offline-reason';
import { SeatSuggestions } from '@/features/carpool/seat-suggestions';
import { PaymentChoiceField, usePaymentChoice } from '@/features/money';
import { RouteMap } from '@/features/places/route-map';
import { PickupTimeChip } from '@/features/taxi/pickup-time-chip';
import { t, type TextKey } from '@/i18n';
import type { ScreenProps } from '@/router/routes';
import { editDraft, routeOf, useBookingDraft, type BookingDraft } from '@/store/booking-store';
import { ClassList, ClassListSkeleton } from './components/class-list';
import { NoteChip } from './components/note-chip';
import { PayDuesFirst } from './components/pay-dues-first';
import { RouteSummary } from './components/route-summary';
import { TotalWithDues } from './components/total-with-dues';
import { useBookTaxi } from './use-quote';
import { useFreshQuote } from './use-fresh-quote';

/** On a narrower screen a second row of chips would push the fares out of sight. */
const THREE_CHIPS_WIDTH = 375;

export function QuotePage({ navigation }: ScreenProps<'Quote'>): ReactElement | null {
  const stops = routeOf(useBookingDraft((draft) => draft.stops));
  return stops && <RouteQuote stops={stops} onEditRoute={() => navigation.popTo('PlaceSearch')} />;
}

function bookingWordsFor({ changingId, scheduledAt }: BookingDraft): TextKey {
  if (changingId) return 'taxi.quote.change';
  return scheduledAt ? 'taxi.quote.schedule' : 'taxi.quote.book';
}

function RouteQuote({
  stops,
  onEditRoute,
}: {
  stops: Place[];
  onEditRoute: () => void;
}): ReactElement {
  const isOnline = useIsOnline();
  const { width, fontScale } = useWindowDimensions();
  const draft = useBookingDraft();
  const { scheduledAt, vehicleClass, pickupNote } = draft;
  const { query, quote, wasRenewed, renew } = useFreshQuote(stops, scheduledAt);
  const farePaise =
    quote?.fares.find((fare) => fare.vehicleClass === vehicleClass)?.fareEstimatePaise ?? 0;
  const duesPaise = quote?.duesPaise ?? 0;
  const payment = usePaymentChoice(farePaise, draft.payment ?? undefined, duesPaise);
  const booking = useBookTaxi(renew);
  const owesTooMuch = duesPaise > useRules().wallet.maxDuesPaise;

  function book(): void {
    if (!quote) return;
    if (!payment.isReady) return payment.open();
    booking.mutate({ quoteId: quote.id, vehicleClass, pickupNote, ...payment.choice });
  }

  function renderFares(): ReactElement {
    if (quote) {
      return (
        <ClassList
          quote={quote}
          chosen={vehicleClass}
          onChoose={(chosen) => editDraft({ vehicleClass: chosen })}
        />
      );
    }
    if (!isOnline)
      return (
        <Notice tone="neutral" title={t('shell.offline.title')} message={t('shell.offline.body')} />
      );
    if (!query.isError || query.isFetching) return <ClassListSkeleton />;
    return (
      <QuoteProblem
        error={query.error}
        onEditRoute={onEditRoute}
        onRetry={() => void query.refetch()}
      />
    );
  }

  const choice = {
    vehicleClass: t(`common.vehicleClass.${vehicleClass}`),
    fare: formatRupees(farePaise),
  };
  return (
    <MapScreen
      top={<RouteSummary stops={stops} onPress={onEditRoute} />}
      renderMap={(covered) => (
        <RouteMap stops={stops} polyline={quote?.polyline} padding={covered} />
      )}
      footer={
        owesTooMuch ? (
          <PayDuesFirst duesPaise={duesPaise} />
        ) : (
          <>
            {wasRenewed && <Notice tone="warning" message={t('taxi.quote.renewed')} />}
            {duesPaise > 0 && <TotalWithDues farePaise={farePaise} duesPaise={duesPaise} />}
            <PaymentChoiceField payment={payment}>
              <PickupTimeChip
                scheduledAt={scheduledAt}
                onChange={(chosen) => editDraft({ scheduledAt: chosen })}
              />
              <NoteChip
                note={pickupNote}
                compact={scheduledAt !== null || width / fontScale < THREE_CHIPS_WIDTH}
                onChange={(note) => editDraft({ pickupNote: note })}
              />
            </PaymentChoiceField>
            <OfflineReason />
            <Button
              label={quote ? t(bookingWordsFor(draft), choice) : t('taxi.quote.bookUnpriced')}
              disabled={!quote || !isOnline}
              loading={booking.isPending || query.isRefetching}
              onPress={book}
            />
          </>
        )
      }
    >
      {renderFares()}
      {quote && !draft.changingId && (
        <SeatSuggestions stops={stops} at={scheduledAt} farePaise={farePaise} />
      )}
    </MapScreen>
  );
}

interface QuoteProblemProps {
  error: Error;
  onEditRoute: () => void;
  onRetry: () => void;
}

function QuoteProblem({ error, onEditRoute, onRetry }: QuoteProblemProps): ReactElement {
  const message = describeFailure(error);
  // The chip that mends a refused time is just below.
  if (isRefusal(error, 'pickup_too_soon', 'pickup_too_far')) {
    return <Notice tone="danger" message={message} />;
  }
  const isAboutRoute = isRefusal(error, 'outside_service_area', 'no_route', 'stops_too_close');
  const action = isAboutRoute
    ? { label: t('taxi.quote.editRoute'), onPress: onEditRoute }
    : { label: t('common.tryAgain'), onPress: onRetry };
  return <Notice tone="danger" message={message} action={action} />;
}
