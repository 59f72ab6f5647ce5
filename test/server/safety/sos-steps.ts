import type { SmsKind } from '@humraah/backend/gateway/sms-templates';
import type { Api, LatLon } from '@humraah/contract';
import { aTripInProgress, aUser, aVerifier, koramangala, server } from '../harness';

export const AMMA = { name: 'Amma', phone: '+919845012345' };
export const ON_CALL_PHONE = '+919000000112';

export async function aRiderWithContact() {
  const rider = await aUser({ name: 'Asha Rao' });
  return { rider, contact: await rider.addContact(AMMA) };
}

export function pressSos(person: Api, trip: { id: string }, { lat, lon }: LatLon = koramangala) {
  return person.sendSos({ tripRef: trip.id, lat, lon });
}

/** A rider with one emergency contact has sent an SOS from a taxi, and a verifier is at the desk. */
export async function anSos(overrides: Parameters<typeof aTripInProgress>[0] = {}) {
  const staff = await aVerifier();
  const taxi = await aTripInProgress({ rider: (await aRiderWithContact()).rider, ...overrides });
  const sos = await pressSos(taxi.rider, taxi.trip);
  return { ...taxi, staff, sos, alert: { id: String((await openAlerts(staff))[0]?.id) } };
}

export async function openAlerts(staff: Api) {
  return (await staff.listOpenAlerts()).items;
}

export async function sentTexts(kind: SmsKind) {
  await server.sweeper.sweepNow();
  return server.sms.sent.filter((sms) => sms.kind === kind);
}

export async function readPage(url: string) {
  const page = await (await fetch(url)).text();
  return page.slice(page.indexOf('<main'));
}

/** A page's link to the maps app names a position in this way. */
export function asMapsQuery({ lat, lon }: LatLon) {
  return `${lat.toFixed(5)},${lon.toFixed(5)}`;
}
