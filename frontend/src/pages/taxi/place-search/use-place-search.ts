import { MAX_STOPS_BETWEEN, type Place } from '@humraah/contract';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState, type RefObject } from 'react';
import type { ScrollView } from 'react-native';

import { useCurrentLocation, type CurrentLocation } from '@/features/places/use-current-location';
import { editDraft, routeOf, useBookingDraft, type BookingDraft } from '@/store/booking-store';

type Stops = BookingDraft['stops'];

export interface PlaceSearch {
  here: CurrentLocation;
  stops: Stops;
  /** This holds the same stops once none of them is blank. */
  route: Place[] | null;
  scheduledAt: string | null;
  /** This is the index of the stop that the rider is choosing, if there is one. */
  activeIdx: number | null;
  typed: string;
  canAddStop: boolean;
  setScheduledAt: (scheduledAt: string | null) => void;
  setTyped: (typed: string) => void;
  activate: (idx: number) => void;
  choose: (place: Place) => void;
  addStop: () => void;
  moveUp: (idx: number) => void;
  remove: (idx: number) => void;
  showFares: (route: Place[]) => void;
}

function findFirstBlankIdx(stops: Stops): number | null {
  return stops.includes(null) ? stops.indexOf(null) : null;
}

export function usePlaceSearch(
  focus?: 'pickup' | 'dropoff',
): PlaceSearch & { scrollRef: RefObject<ScrollView | null> } {
  const navigation = useNavigation();
  const here = useCurrentLocation();
  const draftStops = useBookingDraft((draft) => draft.stops);
  // A route with a blank stop stays on this screen, so that Back always finds a quote that is whole.
  const [unfinishedStops, setUnfinishedStops] = useState<Stops | null>(null);
  const stops = unfinishedStops ?? draftStops;
  const scheduledAt = useBookingDraft((draft) => draft.scheduledAt);
  const scrollRef = useRef<ScrollView>(null);
  const [wasLocated, setWasLocated] = useState(false);
  const [typed, setTyped] = useState('');
  const [tappedIdx, setTappedIdx] = useState(() => {
    if (focus === 'pickup' && stops[0]) return 0;
    // The pickup fills in by itself once the phone is located, so the drop-off gets the focus.
    return focus === 'dropoff' && here.status === 'locating' ? stops.length - 1 : null;
  });
  const activeIdx = tappedIdx ?? findFirstBlankIdx(stops);

  function activate(idx: number | null): void {
    setTyped('');
    setTappedIdx(idx);
  }

  function keepStops(next: Stops): void {
    const isFinished = !next.includes(null);
    setUnfinishedStops(isFinished ? null : next);
    if (isFinished) editDraft({ stops: next });
  }

  function setStops(next: Stops): void {
    keepStops(next);
    activate(null);
  }

  function showFares(route: Place[]): void {
    setStops(route);
    navigation.navigate('Quote', undefined, { pop: true });
  }

  function choose(place: Place): void {
    const next = stops.map((stop, idx) => (idx === activeIdx ? place : stop));
    const route = routeOf(next);
    // A route with stops in between stays on this screen, so that the rider can check their order.
    if (route && next.length === 2) showFares(route);
    else setStops(next);
  }

  // A blank pickup is filled once, at the moment that the phone is located.
  const isLocated = here.place !== undefined;
  if (isLocated !== wasLocated) {
    setWasLocated(isLocated);
    const isTypingPickup = activeIdx === 0 && typed !== '';
    if (here.place && !stops[0] && !isTypingPickup) {
      setUnfinishedStops([here.place, ...stops.slice(1)]);
    }
  }

  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [stops]);

  return {
    scrollRef,
    here,
    stops,
    route: routeOf(stops),
    scheduledAt,
    activeIdx,
    typed,
    canAddStop: stops.length < MAX_STOPS_BETWEEN + 2,
    setScheduledAt: (chosen) => editDraft({ scheduledAt: chosen }),
    setTyped,
    activate,
    choose,
    addStop: () => setStops([...stops.slice(0, -1), null, ...stops.slice(-1)]),
    moveUp: (idx) =>
      setStops([
        ...stops.slice(0, idx - 1),
        ...stops.slice(idx - 1, idx + 1).reverse(),
        ...stops.slice(idx + 1),
      ]),
    remove: (idx) => setStops(stops.filter((_, each) => each !== idx)),
    showFares,
  };
}
