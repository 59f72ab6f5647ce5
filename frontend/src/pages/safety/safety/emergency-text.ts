import { formatPlate, toMapsUrl, type LatLon, type Vehicle } from '@humraah/contract';

import { describeVehicle } from '@/features/trips/names';
import { t } from '@/i18n';

interface EmergencyFacts {
  vehicle?: Vehicle | null;
  destination?: string;
  position?: LatLon;
  url?: string;
}

/** Words the text that goes through the phone's own SMS app, from whichever facts are at hand. */
export function formatEmergencyText({
  vehicle,
  destination,
  position,
  url,
}: EmergencyFacts): string {
  const sentences = [
    t('trips.safety.sms.help'),
    vehicle &&
      t('trips.safety.sms.car', {
        plate: formatPlate(vehicle.plate),
        car: describeVehicle(vehicle),
      }),
    destination && t('trips.safety.sms.place', { place: destination }),
    position && t('sos.smsPosition', { url: toMapsUrl(position) }),
    url && t('trips.safety.sms.link', { url }),
  ];
  return sentences.filter(Boolean).join(' ');
}
