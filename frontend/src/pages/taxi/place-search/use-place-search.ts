import { MAX_STOPS_BETWEEN, type Place } from '@humraah/contract';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

import { useCurrentLocation, type CurrentLocation } from '@/features/places/use-current-location';
import { editDraft, routeOf, useBookingDraft, type BookingDraft } from '@/store/booking-store';

type Stops = BookingDraft['stops'];

export interface PlaceSearch {
  here: CurrentLocation;
  stops: Stops;
  /** The stop that is being chosen, if any. */
  activeIdx: number | null;
  typed: string;
  canAddStop: boolean;
  setTyped: (typed: string) => void;
  activate: (idx: number) => void;
  choose: (place: Place) => void;
  addStop: () => void;
  moveUp: (idx: number) => void;
  remove: (idx: number) => void;
  showFares: (route: Place[]) => void;
}

function firstBlankOf(stops: Stops): number | null {
  return stops.includes(null) ? stops.indexOf(null) : null;
}

export function usePlaceSearch(focus?: 'pickup' | 'dropoff'): PlaceSearch {
  const navigation = useNavigation();
  const here = useCurrentLocation();
  const stops = useBookingDraft((draft) => draft.stops);
  const [typed, setTyped] = useState('');
  const [tappedIdx, setTappedIdx] = useState(() => {
    if (focus === 'pickup' && stops[0]) return 0;
    // A pickup that the phone is still finding need not be typed.
    return focus === 'dropoff' && here.status === 'locating' ? stops.length - 1 : null;
  });
  const activeIdx = tappedIdx ?? firstBlankOf(stops);

  function activate(idx: number | null): void {
    setTyped('');
    setTappedIdx(idx);
  }

  function setStops(next: Stops): void {
    editDraft({ stops: next });
    activate(null);
  }

  function showFares(route: Place[]): void {
    setStops(route);
    navigation.navigate('Quote');
  }

  function choose(place: Place): void {
    const next = stops.map((stop, idx) => (idx === activeIdx ? place : stop));
    const route = routeOf(next);
    // With stops on the way, the rider gets to check their order first.
    if (route && next.length === 2) showFares(route);
    else setStops(next);
  }

  const fillBlankPickup = useEffectEvent(() => {
    const isTypingPickup = activeIdx === 0 && typed !== '';
    if (here.place && !stops[0] && !isTypingPickup)
      editDraft({ stops: [here.place, ...stops.slice(1)] });
  });
  useEffect(() => {
    if (here.status === 'found') fillBlankPickup();
  }, [here.status]);

  return {
    here,
    stops,
    activeIdx,
    typed,
    canAddStop: stops.length < MAX_STOPS_BETWEEN + 2,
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
