import { decodePolyline, measureLine, pointAlong, type CarpoolRide } from '@humraah/contract';

import type { Phone } from './phone';

export async function choosePlace(
  { t, tap, type, page }: Phone,
  field: string | RegExp,
  name: string,
) {
  await tap(field);
  await type(t('places.searchLabel'), name);
  await page.getByRole('button').getByText(name, { exact: true }).first().click();
}

export function pointOnRide({ polyline }: CarpoolRide, alongM: number) {
  const { lat, lon } = pointAlong(measureLine(decodePolyline(polyline)), alongM);
  return { label: 'On the way', lat, lon };
}
