// The page of a trip and the page of an SOS are both made of these parts.
import {
  formatPlate,
  toMapsUrl,
  wordDuration,
  type Language,
  type LatLon,
  type Rules,
} from '@humraah/contract';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import type { SharedCar } from '../service/trips/shared-car';
import type { SharedMap, SharedPosition } from '../service/trips/shared-map';
import { drawMap } from './draw-map';
import { html, type Html } from './html';
import { wordsIn, type Words } from './words';

export const MARK = html`<svg class="mark" viewBox="22 12 57 76" aria-hidden="true">
  <path class="joining" d="M41 48h6a20 20 0 0 1 20 20v8" />
  <path d="M34 24v52" />
</svg>`;

export interface PageOptions {
  language: Language;
  now: Date;
  rules: Rules;
}

export function isSilent({ at }: SharedPosition, { now, rules }: PageOptions): boolean {
  return differenceInSeconds(now, at) > rules.tracking.silentAfterS;
}

/** The header says how fresh the position that the page follows is. */
export function renderHeader(followed: SharedPosition | null, options: PageOptions): Html {
  const words = wordsIn[options.language];
  const signal = followed && renderSignal(followed, options);
  const notLive = html`<span class="pill silent if-disconnected">${words.notLive}</span>`;
  return html`<header>${MARK}<b>${words.brand}</b>${signal}${notLive}</header>`;
}

function renderSignal(followed: SharedPosition, options: PageOptions): Html {
  const words = wordsIn[options.language];
  if (!isSilent(followed, options))
    return html`<span class="pill if-connected">${words.live}</span>`;
  const silence = wordDuration(options.language, differenceInSeconds(options.now, followed.at));
  return html`<span class="pill silent if-connected">${words.lastSeen(silence)}</span>`;
}

export function renderMap(map: SharedMap, words: Words): Html {
  return html`<figure>
    ${drawMap(map, words.map)}
    <figcaption><a href="https://www.openstreetmap.org/copyright">${words.credit}</a></figcaption>
  </figure>`;
}

export function renderMapsLink(position: LatLon, label: string): Html {
  const url = toMapsUrl(position);
  return html`<a class="open-maps" href="${url}" target="_blank" rel="noreferrer">${label}</a>`;
}

export function renderCar({ vehicle, driverFirstName, isTaxi }: SharedCar): Html | null {
  if (!vehicle) return null;
  return html`<section>
    <div>
      <b>${driverFirstName}</b><small>${vehicle.colour} ${vehicle.make} ${vehicle.model}</small>
    </div>
    <span class="${isTaxi ? 'plate taxi' : 'plate'}">${formatPlate(vehicle.plate)}</span>
  </section>`;
}

export function renderStops({ stops }: SharedMap, words: Words): Html | null {
  if (stops.length === 0) return null;
  return html`<ol>
    ${stops.map(({ label, area = '' }) => html`<li><b>${wordPlace(label, words)}</b><small>${wordPlace(area, words)}</small></li>`)}
  </ol>`;
}

/** A name stays as the map has it, but the "Near" that we put before it is translated. */
export function wordPlace(name: string, words: Words): string {
  return name.replace(/^Near ([^,]+)/, (_whole, place: string) => words.near(place));
}
