import { formatPlate, type EmergencyContact, type TripSummary } from '@humraah/contract';

import { useContacts } from '@/api/contacts';
import { useLiveTrips, useShareLink, useTrips } from '@/api/trips';
import { showToast } from '@/components';
import { describeVehicle } from '@/features/trips/names';
import { device } from '@/device/current';
import { t } from '@/i18n';

interface Safety {
  trip: TripSummary | undefined;
  contacts: EmergencyContact[];
  call112(): Promise<void>;
  textContacts(): Promise<void>;
}

/** Nothing here waits for the server: a text goes with whatever the phone knows by then. */
export function useSafety(tripRef: string): Safety {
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
    const text = wordCallForHelp(trip, url);
    if (await links.composeSms(phones, text)) return;
    await links.copy(text);
    showToast(t('trips.safety.cannotText'), { kind: 'error' });
  }

  return { trip, contacts, call112, textContacts };
}

function wordCallForHelp(trip: TripSummary | undefined, url: string | undefined): string {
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
