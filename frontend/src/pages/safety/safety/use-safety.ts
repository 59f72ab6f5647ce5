import { formatPlate, type EmergencyContact, type TripSummary } from '@humraah/contract';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useContacts } from '@/api/contacts';
import { useLiveTrips, useShareLink, useTrips } from '@/api/trips';
import { showToast } from '@/components';
import { describeVehicle } from '@/features/trips/names';
import { device } from '@/device/current';
import { t } from '@/i18n';

interface Safety {
  trip: TripSummary | undefined;
  contacts: EmergencyContact[];
  isSharing: boolean;
  setIsSharing: (isSharing: boolean) => void;
  call112: () => Promise<void>;
  textContacts: () => Promise<void>;
  openContacts: () => void;
}

/** No action waits for the server. The emergency text uses whatever the phone has already loaded. */
export function useSafety(tripRef: string): Safety {
  const navigation = useNavigation();
  const [isSharing, setIsSharing] = useState(false);
  const trips = [...useLiveTrips(), ...(useTrips({ when: 'upcoming' }).data ?? [])];
  const trip = trips.find(({ id }) => id === tripRef);
  const contacts = useContacts().data ?? [];
  const url = useShareLink(tripRef).data?.url;

  async function call112(): Promise<void> {
    const hasOpened = await device().links.open('tel:112');
    if (!hasOpened) showToast(t('trips.safety.cannotCall'), { kind: 'error' });
  }

  async function textContacts(): Promise<void> {
    const { links } = device();
    const phones = contacts.map(({ phone }) => phone);
    const text = formatEmergencyText(trip, url);
    if (await links.composeSms(phones, text)) return;
    await links.copy(text);
    showToast(t('trips.safety.cannotText'), { kind: 'error' });
  }

  return {
    trip,
    contacts,
    isSharing,
    setIsSharing,
    call112,
    textContacts,
    openContacts: () => navigation.navigate('EmergencyContacts'),
  };
}

function formatEmergencyText(trip: TripSummary | undefined, url: string | undefined): string {
  const vehicle = trip?.vehicle;
  const place = trip?.stops.at(-1)?.label;
  const sentences = [
    t('trips.safety.sms.help'),
    vehicle &&
      t('trips.safety.sms.car', {
        plate: formatPlate(vehicle.plate),
        car: describeVehicle(vehicle),
      }),
    place && t('trips.safety.sms.place', { place }),
    url && t('trips.safety.sms.link', { url }),
  ];
  return sentences.filter(Boolean).join(' ');
}
