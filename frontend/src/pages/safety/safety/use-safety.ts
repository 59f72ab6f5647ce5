import type { EmergencyContact, TripSafety, TripSummary } from '@humraah/contract';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useConfig } from '@/api/config';
import { useContacts } from '@/api/contacts';
import { useTripSafety } from '@/api/safety';
import { useShareLink, useTrips } from '@/api/trips';
import { showToast } from '@/components';
import { device } from '@/device/current';
import { useCurrentLocation, type CurrentLocation } from '@/features/places/use-current-location';
import { isSosOn } from '@/features/sos/sos-outbox';
import { useSingleTap } from '@/hooks/use-single-tap';
import { t } from '@/i18n';
import { readCurrentPosition } from '@/store/position-store';
import { formatEmergencyText } from './emergency-text';
import { useSos, type SosControls } from './use-sos';

interface Safety {
  trip: Omit<TripSafety, 'sos'> | undefined;
  /** Once a trip has ended, only the link of an SOS shows anything. */
  hasLiveLink: boolean;
  contacts: EmergencyContact[];
  serverTextsSos: boolean;
  here: CurrentLocation;
  sos: SosControls;
  isSharing: boolean;
  call112: () => Promise<void>;
  sendSos: () => void;
  textContacts: () => Promise<void>;
  share: () => Promise<void>;
  closeSharing: () => void;
  openContacts: () => void;
}

/** No action needs the server. The emergency text uses whatever the phone has already loaded. */
export function useSafety(tripRef: string): Safety {
  const navigation = useNavigation();
  const [isSharing, setIsSharing] = useState(false);
  const listed = useListedTrip(tripRef);
  const safety = useTripSafety(tripRef);
  // A stored reply may name an earlier driver's car, which the trip's own card would have replaced.
  const trip = listed?.vehicle && !safety.isFetchedAfterMount ? listed : (safety.data ?? listed);
  const contacts = useContacts().data ?? [];
  const serverTextsSos = useConfig().data?.textsSos ?? false;
  const here = useCurrentLocation();
  const sos = useSos(tripRef);
  const sosUrl = sos.current?.reply?.url;
  const ordinaryUrl = useShareLink(tripRef).data?.url;
  const tripUrl = listed?.endedAt ? undefined : ordinaryUrl;

  async function call112(): Promise<void> {
    const hasOpened = await device().links.open('tel:112');
    if (!hasOpened) showToast(t('trips.safety.cannotCall'), { kind: 'error' });
  }

  async function openSmsApp(url: string | undefined): Promise<void> {
    const { links } = device();
    const phones = contacts.map(({ phone }) => phone);
    const destination = listed?.stops.at(-1)?.label;
    const position = readCurrentPosition();
    const text = formatEmergencyText({ vehicle: trip?.vehicle, destination, position, url });
    if (await links.composeSms(phones, text)) return;
    await links.copy(text);
    showToast(t('trips.safety.cannotText'), { kind: 'error' });
  }

  async function sendSos(): Promise<void> {
    const reply = await sos.send();
    // The server texts nobody if the operator has not registered the text, or after many repeats.
    const needsSmsApp = !reply || (contacts.length > 0 && reply.textedNames.length === 0);
    if (needsSmsApp && isSosOn()) await openSmsApp(reply?.url ?? tripUrl);
  }

  async function share(): Promise<void> {
    if (!sosUrl) return setIsSharing(true);
    await device().links.share(formatEmergencyText({ vehicle: trip?.vehicle, url: sosUrl }));
  }

  return {
    trip,
    hasLiveLink: sosUrl !== undefined || !listed?.endedAt,
    contacts,
    serverTextsSos,
    here,
    sos,
    isSharing,
    call112,
    sendSos: useSingleTap(() => void sendSos()),
    textContacts: () => openSmsApp(sosUrl ?? tripUrl),
    share,
    closeSharing: () => setIsSharing(false),
    openContacts: () => navigation.navigate('EmergencyContacts'),
  };
}

/** The phone keeps both lists, so the car's details are there with no signal. */
function useListedTrip(tripRef: string): TripSummary | undefined {
  const upcoming = useTrips({ when: 'upcoming' }).data ?? [];
  const past = useTrips({ when: 'past' }).data ?? [];
  return [...past, ...upcoming].find(({ id }) => id === tripRef);
}
