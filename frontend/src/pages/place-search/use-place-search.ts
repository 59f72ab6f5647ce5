import { MAX_STOPS_BETWEEN, type Place } from '@humraah/contract';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

import { useHere, type Here } from '../../components/places/use-here';
import { editDraft, routeOf, useBookingDraft, type BookingDraft } from '../../store/booking-store';

type Stops = BookingDraft['stops'];

export interface PlaceSearch {
  here: Here;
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
  showFares: () => void;
}

function firstBlankOf(stops: Stops): number | null {
  return stops.includes(null) ? stops.indexOf(null) : null;
}

export function usePlaceSearch(focus?: 'pickup' | 'dropoff'): PlaceSearch {
  const navigation = useNavigation();
  const here = useHere();
  const stops = useBookingDraft((draft) => draft.stops);
  const [typed, setTyped] = useState('');
  const [activeIdx, setActiveIdx] = useState(() => {
    if (focus === 'pickup') return 0;
    // A pickup that the phone is still finding need not be typed.
    return focus === 'dropoff' && here.status === 'locating'
      ? stops.length - 1
      : firstBlankOf(stops);
  });

  function activate(idx: number | null): void {
    setTyped('');
    setActiveIdx(idx);
  }

  function setStops(next: Stops): void {
    editDraft({ stops: next });
    activate(firstBlankOf(next));
  }

  function showFares(): void {
    activate(null);
    navigation.navigate('Quote');
  }

  function choose(place: Place): void {
    const next = stops.map((stop, idx) => (idx === activeIdx ? place : stop));
    setStops(next);
    // With stops on the way, the rider gets to check their order first.
    if (next.length === 2 && routeOf(next)) showFares();
  }

  const fillBlankPickup = useEffectEvent(() => {
    if (!here.place || stops[0]) return;
    if (activeIdx !== 0) editDraft({ stops: [here.place, ...stops.slice(1)] });
    else if (!typed) setStops([here.place, ...stops.slice(1)]);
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
