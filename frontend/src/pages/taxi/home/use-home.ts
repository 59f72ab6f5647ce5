import type { LatLon, Place } from '@humraah/contract';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { device } from '@/device/current';
import { useCurrentLocation, type CurrentLocation } from '@/features/places/use-current-location';
import { editHomeDraft, homeDraftOf, useBookingDraft } from '@/store/booking-store';
import { askForLocation } from '@/store/position-store';
import { useRecentPlaces } from '@/store/recent-places-store';
import { useHomeDetails, type HomeDetails } from './use-home-details';

interface Home extends HomeDetails {
  here: CurrentLocation;
  centre: LatLon | undefined;
  recentre: () => void;
  scheduledAt: string | null;
  setScheduledAt: (scheduledAt: string | null) => void;
  search: (focus: 'pickup' | 'dropoff') => void;
  goTo: (dropOff: Place) => void;
}

export function useHome(): Home {
  const navigation = useNavigation();
  const here = useCurrentLocation();
  const lastPlace = useRecentPlaces()[0];
  const draft = useBookingDraft(homeDraftOf);
  const details = useHomeDetails(here, draft);
  // The map recentres whenever `centre` is a new object, so recentring hands it a copy of the
  // position.
  const [recentred, setRecentred] = useState<{ of: LatLon; copy: LatLon }>();
  const { position, place: pickup = null } = here;

  useEffect(() => {
    void askForLocationIfNeverAsked();
  }, []);

  function search(focus: 'pickup' | 'dropoff', dropOff: Place | null = null): void {
    editHomeDraft({ stops: [pickup, dropOff] });
    navigation.navigate('PlaceSearch', { focus });
  }

  function goTo(dropOff: Place): void {
    if (!pickup) return search('pickup', dropOff);
    editHomeDraft({ stops: [pickup, dropOff] });
    navigation.navigate('Quote');
  }

  return {
    ...details,
    here,
    centre: recentred && recentred.of === position ? recentred.copy : (position ?? lastPlace),
    recentre: () => setRecentred(position && { of: position, copy: { ...position } }),
    scheduledAt: draft.scheduledAt,
    setScheduledAt: (scheduledAt) => editHomeDraft({ scheduledAt }),
    search,
    goTo,
  };
}

async function askForLocationIfNeverAsked(): Promise<void> {
  const { status } = await device().location.getForegroundPermission();
  if (status === 'undetermined') await askForLocation();
}
