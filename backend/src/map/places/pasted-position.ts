import { unescape } from 'node:querystring';
import { latLonSchema, toWesternDigits, type LatLon } from '@humraah/contract';
import Dms from 'geodesy/dms.js';

/** A link that is copied from an address bar or read off a screen often has no "https://". */
const LINK = /\b(https?:\/\/|geo:|(www|maps)\.(?=\w+\.)|\w+\.(com|org|gl|(co\.)?in)\/)\S+/gi;
/** Matches the words before the numbers in `Lat: 12.9352, Long: 77.6245` and `N 12.9352 E 77.6245`. */
const AXIS_LABEL = /\b(lat(itude)?|long?(itude)?|lng|[NE]) ?[:=]? ?(?=\d+(\.\d|°))/gi;

const INDIA_WEST_LON = 68;

const NUMBER = String.raw`(-?\d{1,3}(?:\.\d+)?)`;
/** Matches `12.9352`, `12.9352° N` or `12°56'06.7"N`. A bare `12` is more likely a house number. */
const ANGLE = String.raw`(-?\d{1,3}(?:\.\d+ ?°?|°(?: ?[\d.]+ ?['"′″’”]+){1,2})(?: ?[NSEW]\b)?)`;
const PAIR = String.raw`${ANGLE}[,;\s]+${ANGLE}`;

/** Among other words, a pair needs three decimals, so that "10.30, 11.30" in a message is not one. */
const TYPED_PAIRS = [
  String.raw`^[([]?${PAIR}[)\].]?$`,
  String.raw`(?<![\w./-])(?=\d+(?:\.\d{3}|°))${PAIR}`,
].map((pattern) => new RegExp(pattern, 'i'));

/** A link can hold both its pin and the middle of the map's view, so the pin's forms come first. */
const PAIRS_IN_LINKS = [
  String.raw`.*!3d${NUMBER}!4d${NUMBER}`,
  String.raw`[?&](?:q|query|destination|daddr|coordinate)=(?:loc:)?${PAIR}`,
  String.raw`[?&]mlat=${NUMBER}&mlon=${NUMBER}`,
  String.raw`/(?:place|search)/${PAIR}`,
  String.raw`/dir/.*/${PAIR}/?(?:@|$)`,
  String.raw`^geo:${PAIR}`,
  String.raw`[?&]ll=${PAIR}`,
  // The view of a route or of a search is centred on none of its places.
  String.raw`^(?!.*/(?:dir|search)/).*/@${PAIR}`,
  String.raw`#map=[\d.]+/${NUMBER}/${NUMBER}`,
].map((pattern) => new RegExp(pattern, 'i'));

/** Reads coordinates from pasted text or from a map link in it. A link is never fetched. */
export function findPastedPosition(text: string): LatLon | undefined {
  const links = (text.match(LINK) ?? []).map((link) => unescape(link.replaceAll('+', ' ')));
  const words = toWesternDigits(removeLinks(text)).replace(AXIS_LABEL, ' ').trim();
  const pair = [
    ...links.flatMap((link) => PAIRS_IN_LINKS.map((pattern) => pattern.exec(link))),
    ...TYPED_PAIRS.map((pattern) => pattern.exec(words)),
  ].find(Boolean);
  if (!pair) return undefined;

  const [, first = '', second = ''] = pair;
  // Some tools write the longitude first. As a latitude, India's would be in the Arctic.
  const isLonFirst = /[EW]$/i.test(first) || Dms.parse(first) > INDIA_WEST_LON;
  const [lat, lon] = isLonFirst ? [second, first] : [first, second];
  return latLonSchema.safeParse({ lat: Dms.parse(lat), lon: Dms.parse(lon) }).data;
}

export function removeLinks(text: string): string {
  return text.replace(LINK, ' ').trim();
}
