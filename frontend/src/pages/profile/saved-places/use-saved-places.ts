import { distanceM, type Place, type SavedPlace } from '@humraah/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { api } from '@/api/api';
import { useSavedPlaces } from '@/api/places';
import { useAction } from '@/api/use-action';

/** A place that is moved farther than this is another address, and loses its flat or gate line. */
const SAME_ADDRESS_M = 300;

type PlaceLabel = Pick<SavedPlace, 'kind' | 'name'>;

interface SavedPlacesScreen {
  places: UseQueryResult<SavedPlace[]>;
  others: SavedPlace[];
  /** A new place is held here while the user gives it a name. */
  unnamed: Place | undefined;
  isPicking: boolean;
  isSaving: boolean;
  openPicker: (label: PlaceLabel) => void;
  closePicker: () => void;
  choose: (place: Place) => void;
  closeNameSheet: () => void;
}

export function useSavedPlacesPage(): SavedPlacesScreen {
  const places = useSavedPlaces();
  const others = places.data?.filter(({ kind }) => kind === 'other') ?? [];
  const [pickingFor, setPickingFor] = useState<PlaceLabel>();
  const [unnamed, setUnnamed] = useState<Place>();
  const save = useAction(api.savePlace);

  function choose(place: Place): void {
    if (!pickingFor) return;
    const { kind, name } = pickingFor;
    if (kind === 'other' && !name) return setUnnamed(place);

    const before = places.data?.find((saved) => saved.kind === kind && saved.name === name);
    const isSameAddress = before && distanceM(before.place, place) <= SAME_ADDRESS_M;
    save.mutate({ kind, name, place, pickupNote: isSameAddress ? before.pickupNote : '' });
  }

  return {
    places,
    others,
    unnamed,
    isPicking: pickingFor !== undefined,
    isSaving: save.isPending,
    openPicker: setPickingFor,
    closePicker: () => setPickingFor(undefined),
    choose,
    closeNameSheet: () => setUnnamed(undefined),
  };
}
