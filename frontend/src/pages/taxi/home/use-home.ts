import type { LatLon, Place } from '@humraah/contract';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useCurrentLocation, type CurrentLocation } from '@/features/places/use-current-location';
import { openQuote } from '@/features/taxi/open-quote';
import { device } from '@/device/current';
import { startDraft } from '@/store/booking-store';
import { askForLocation } from '@/store/position-store';
import { useRecentPlaces } from '@/store/recent-places-store';

interface Home {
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
  const [scheduledAt, setScheduledAt] = useState<string | null>(null);
  // The map recentres whenever `centre` is a new object, so recentring hands it a copy of the
  // position.
  const [recentred, setRecentred] = useState<{ of: LatLon; copy: LatLon }>();
  const { position, place: pickup = null } = here;

  useEffect(() => {
    void askForLocationIfNeverAsked();
  }, []);

  function search(focus: 'pickup' | 'dropoff', dropOff: Place | null = null): void {
    startDraft({ stops: [pickup, dropOff], scheduledAt });
    setScheduledAt(null);
    navigation.navigate('PlaceSearch', { focus });
  }

  function goTo(dropOff: Place): void {
    if (!pickup) return search('pickup', dropOff);
    openQuote({ stops: [pickup, dropOff], scheduledAt });
    setScheduledAt(null);
  }

  return {
    here,
    centre: recentred && recentred.of === position ? recentred.copy : (position ?? lastPlace),
    recentre: () => setRecentred(position && { of: position, copy: { ...position } }),
    scheduledAt,
    setScheduledAt,
    search,
    goTo,
  };
}

async function askForLocationIfNeverAsked(): Promise<void> {
  const { status } = await device().location.getForegroundPermission();
  if (status === 'undetermined') await askForLocation();
}
