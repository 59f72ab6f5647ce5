import { unescape } from 'node:querystring';
import { latLonSchema, toWesternDigits, type LatLon } from '@humraah/contract';
import Dms from 'geodesy/dms.js';

/**
 * A link that is copied from an address bar or read off a screen often has no "https://". One that
 * was put together by hand may have a space between its coordinates.
 */
const LINK =
  /\b(https?:\/\/|geo:|(www|maps)\.(?=\w+\.)|\w+\.(com|org|gl|(co\.)?in)\/)(\S|(?<=\d,) (?=\d+\.))+/gi;

const INDIA_WEST_LON = 68;

const NUMBER = String.raw`(-?\d{1,3}(?:\.\d+)?)`;
/** Matches minutes or seconds of arc below 60, such as `56'` or `06.7"`. */
const MINUTES_OR_SECONDS = String.raw` ?[0-5]?\d(?:\.\d+)? ?['"′″’”]+`;
/** Matches `12.9352`, `12.9352° N` or `12°56'06.7"N`. A bare `12` is more likely a house number. */
const ANGLE = String.raw`(-?\d{1,3}(?:\.\d+(?: ?°)?|°(?:${MINUTES_OR_SECONDS}){1,2})(?!\d)(?: ?[NSEW]\b)?)`;
const PAIR = String.raw`${ANGLE}(?:[,，;|/~+\s]|%2C)+${ANGLE}`;

/** Matches `Lat: 12.9352, Long: 77.6245`, and the same in JSON or in a link. */
const LABELLED_PAIRS = [
  String.raw`\bm?lat(?:itude)?\W+?${ANGLE}\W+m?(?:long?|lng)(?:itude)?\W+?${ANGLE}`,
  String.raw`\bm?(?:long?|lng)(?:itude)?\W+?${ANGLE}\W+m?lat(?:itude)?\W+?${ANGLE}`,
];
/** Matches the letters before the numbers in `N 12.9352 E 77.6245`. */
const LEADING_COMPASS_POINT = /\b[NE] ?[:=]? ?(?=\d+(\.\d|°))/gi;

/** Among other words, a pair needs three decimals, so that "10.30, 11.30" in a message is not one. */
const TYPED_PAIRS = [
  ...LABELLED_PAIRS,
  String.raw`^[([]?${PAIR}[)\].]?$`,
  String.raw`(?<![\w./-])(?=\d+(?:\.\d{3}|°))${PAIR}`,
].map((pattern) => new RegExp(pattern, 'i'));

/** The view of a route or of a search is centred on none of its places. */
const NO_ROUTE_OR_SEARCH = String.raw`^(?!.*/(?:dir|directions|search)\b).*`;

/** A link can hold both its pin and the middle of the map's view, so the pin's forms come first. */
const PAIRS_IN_LINKS = [
  String.raw`.*!3d${NUMBER}!4d${NUMBER}`,
  String.raw`[?&](?:q|query|destination|daddr|to|coordinate|pin)=(?:loc:|ll\.|[^&]*@)?${PAIR}`,
  ...LABELLED_PAIRS,
  String.raw`/(?:place|search|location|l)/${PAIR}`,
  // A route ends at its last place, which is given by its coordinates or by its name.
  String.raw`/dir/.*/${PAIR}/?(?:@|\?|data=|$)`,
  String.raw`/dir/.*!1d${NUMBER}!2d${NUMBER}(?!.*!1m)(?![\d.])`,
  String.raw`[?&]route=[^;]*;${PAIR}`,
  String.raw`^geo:${PAIR}`,
  String.raw`[?&](?:ll|center|cp)=${PAIR}`,
  String.raw`${NO_ROUTE_OR_SEARCH}/@${PAIR}`,
  String.raw`${NO_ROUTE_OR_SEARCH}#map=[\d.]+/${NUMBER}/${NUMBER}`,
].map((pattern) => new RegExp(pattern, 'i'));

const NAME_IN_LINK =
  /(?<=[?&](q|query|destination|daddr)=)[^&#]+|(?<=\/maps\/(place|search)\/)[^/?@]+/;

/** Reads coordinates from pasted text or from a map link in it. A link is never fetched. */
export function findPastedPosition(text: string): LatLon | undefined {
  const links = (text.match(LINK) ?? []).map(decodeLink);
  const words = toWesternDigits(text.replace(LINK, ' '))
    .replace(/[º˚]/g, '°')
    .replace(LEADING_COMPASS_POINT, ' ')
    .trim();
  const pair = [
    ...links.flatMap((link) => PAIRS_IN_LINKS.map((pattern) => pattern.exec(link))),
    ...TYPED_PAIRS.map((pattern) => pattern.exec(words)),
  ].find(Boolean);
  if (!pair) return undefined;

  const [, first = '', second = ''] = pair;
  // Some tools write the longitude first. As a latitude, India's would be in the Arctic.
  const isLonFirst = /[EW]$/i.test(first) || Dms.parse(first) > INDIA_WEST_LON;
  const [lat, lon] = (isLonFirst ? [second, first] : [first, second]).map((angle) =>
    Dms.parse(angle),
  );
  // Apps write zeros when they have only a name.
  return lat === 0 && lon === 0 ? undefined : latLonSchema.safeParse({ lat, lon }).data;
}

/** Replaces each link with the name of its place, or with nothing if it holds no name. */
export function replaceLinksWithNames(text: string): string {
  return text.replace(LINK, (link) => NAME_IN_LINK.exec(decodeLink(link))?.[0] ?? '').trim();
}

/** An escape may stand for a control code, which PostgreSQL would refuse. */
function decodeLink(link: string): string {
  return unescape(link.replaceAll('+', ' ').replaceAll('&amp;', '&')).replace(/\p{Cc}/gu, ' ');
}
