import type { Place } from '@humraah/contract';
import type { ReactElement } from 'react';

import { isRefusal } from '@/api/api-error';
import { describeFailure } from '@/api/describe-failure';
import { MapScreen, Notice } from '@/components';
import { SeatSuggestions } from '@/features/carpool/seat-suggestions';
import { LongTripNotice } from '@/features/places/long-trip-notice';
import { RouteMap } from '@/features/places/route-map';
import { TollsNote } from '@/features/taxi/tolls-note';
import { findWalk, WalkToPickup } from '@/features/taxi/walk-to-pickup';
import { useIsScreenShort } from '@/hooks/use-is-screen-short';
import { t } from '@/i18n';
import { routeOf, useBookingDraft } from '@/store/booking-store';
import { BookingChoices } from './components/booking-choices';
import { BookingFooter } from './components/booking-footer';
import { ClashQuestion } from './components/clash-question';
import { ClassList, ClassListSkeleton } from './components/class-list';
import { RouteSummary } from './components/route-summary';
import { useQuotePage, type QuoteState } from './use-quote';

const TIME_REFUSALS = ['pickup_too_soon', 'pickup_too_far'] as const;
const ROUTE_REFUSALS = ['outside_service_area', 'no_route', 'stops_too_close'] as const;
/** On a short screen the map gives way to the fares, down to this height. */
const SQUEEZED_MAP_HEIGHT = 32;

export function QuotePage(): ReactElement | null {
  const stops = routeOf(useBookingDraft((draft) => draft.stops));
  return stops && <RouteQuote stops={stops} />;
}

function RouteQuote({ stops }: { stops: Place[] }): ReactElement {
  const page = useQuotePage(stops);
  const { quote, draft } = page;
  const isShort = useIsScreenShort();
  // With dues or a short wallet to explain, pinned choices would cover the fares, so they scroll.
  const isCrowded = isShort && (page.duesPaise > 0 || page.payment.shortByPaise > 0);
  const walk = quote && findWalk(quote);
  const couldBeASeat = !draft.changingId && !draft.guest && draft.waitS === null;
  const choices = <BookingChoices page={page} />;
  return (
    <MapScreen
      top={<RouteSummary stops={stops} onPress={page.editRoute} />}
      renderMap={(covered) => (
        <RouteMap stops={stops} polyline={quote?.polyline} dashedLine={walk} padding={covered} />
      )}
      footer={
        <>
          {!isCrowded && choices}
          <BookingFooter page={page} />
        </>
      }
      minMapHeight={isShort ? SQUEEZED_MAP_HEIGHT : undefined}
    >
      {quote && <LongTripNotice stops={stops} routeM={quote.distanceM} />}
      <Fares page={page} />
      {isCrowded && choices}
      {walk && <WalkToPickup walk={walk} />}
      {quote && <TollsNote quote={quote} />}
      {quote && couldBeASeat && (
        <SeatSuggestions stops={stops} at={draft.scheduledAt} farePaise={page.farePaise} />
      )}
      {page.clash && (
        <ClashQuestion
          trip={page.clash}
          onConfirm={page.bookDespiteClash}
          onCancel={page.closeClash}
        />
      )}
    </MapScreen>
  );
}

function Fares({ page }: { page: QuoteState }): ReactElement {
  const { quote, query } = page;
  if (quote) {
    return (
      <ClassList
        quote={quote}
        chosen={page.draft.vehicleClass}
        hidesWait={quote.scheduledAt !== null || page.draft.womanDriver}
        onChoose={(vehicleClass) => page.editDraft({ vehicleClass })}
      />
    );
  }
  if (!page.isOnline) {
    return (
      <Notice tone="neutral" title={t('shell.offline.title')} message={t('shell.offline.body')} />
    );
  }
  if (!query.isError || query.isFetching) return <ClassListSkeleton />;
  return (
    <QuoteProblem
      error={query.error}
      onEditRoute={page.editRoute}
      onRetry={() => void query.refetch()}
    />
  );
}

interface QuoteProblemProps {
  error: Error;
  onEditRoute: () => void;
  onRetry: () => void;
}

function QuoteProblem({ error, onEditRoute, onRetry }: QuoteProblemProps): ReactElement {
  const message = describeFailure(error);
  // A refused time needs no button here, because the pickup time chip is just below.
  if (isRefusal(error, ...TIME_REFUSALS)) {
    return <Notice tone="danger" message={message} />;
  }
  const action = isRefusal(error, ...ROUTE_REFUSALS)
    ? { label: t('taxi.quote.editRoute'), onPress: onEditRoute }
    : { label: t('common.tryAgain'), onPress: onRetry };
  return <Notice tone="danger" message={message} action={action} />;
}
