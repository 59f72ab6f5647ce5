import { hash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { formatPlate, type Language, type LatLon, type Rules } from '@humraah/contract';
import { addSeconds } from 'date-fns/addSeconds';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import type { NoTrip, SharedTrip } from '../service/trips/share-trip';
import { drawMap } from './draw-map';
import { Html, html } from './html';
import { wordsIn, type Words } from './words';

const STYLE = readFileSync(new URL('page.css', import.meta.url), 'utf8');
const SCRIPT = readFileSync(new URL('keep-live.js', import.meta.url), 'utf8');
const STYLE_AND_SCRIPT = new Html(
  `<style>${STYLE}</style><script type="module">${SCRIPT}</script>`,
);

/** Allows only the page's own style and script, and requests back to this server. */
export const CONTENT_POLICY = [
  "default-src 'none'",
  `style-src 'sha256-${hash('sha256', STYLE, 'base64')}'`,
  `script-src 'sha256-${hash('sha256', SCRIPT, 'base64')}'`,
  "connect-src 'self'",
  "img-src 'self' data:",
  "base-uri 'none'",
  "frame-ancestors 'none'",
].join('; ');

const MARK = html`<svg class="mark" viewBox="22 12 57 76" aria-hidden="true">
  <path class="joining" d="M41 48h6a20 20 0 0 1 20 20v8" />
  <path d="M34 24v52" />
</svg>`;

const TIME = { timeZone: 'Asia/Kolkata', hour: 'numeric', minute: '2-digit' } as const;
const DAY_AND_TIME = { ...TIME, weekday: 'short', day: 'numeric', month: 'short' } as const;

interface PageOptions {
  language: Language;
  now: Date;
  rules: Rules;
}

export function renderPage(trip: SharedTrip | NoTrip, options: PageOptions): string {
  const words = wordsIn[options.language];
  const main =
    typeof trip === 'string'
      ? html`<main class="over">
          ${MARK}
          <h1>${words[trip]}</h1>
          <p>${words.brand}</p>
        </main>`
      : renderTrip(trip, options);

  return html`<!doctype html>
    <html lang="${options.language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <link rel="icon" href="data:," />
        <title>${words.title}</title>
        ${STYLE_AND_SCRIPT}
      </head>
      <body>
        <p id="reconnecting" role="status" hidden>${words.reconnecting}</p>
        ${main}
      </body>
    </html>`.source;
}

function renderTrip(trip: SharedTrip, options: PageOptions): Html {
  const words = wordsIn[options.language];
  const silenceS = trip.car ? differenceInSeconds(options.now, trip.car.at) : 0;
  const isSilent = silenceS > options.rules.tracking.silentAfterS;
  const signal = isSilent
    ? html`<span class="pill silent if-connected"
        >${words.lastSeen(formatDuration(silenceS, words))}</span
      >`
    : html`<span class="pill if-connected">${words.live}</span>`;
  const notLive = html`<span class="pill silent if-disconnected">${words.notLive}</span>`;
  // The ETA is hidden while the car is silent, because a time worked out from an old position would
  // mislead.
  const { headline, detail } = describeProgress(isSilent ? { ...trip, eta: null } : trip, options);
  const updatedAt = options.now.toLocaleString(`${options.language}-IN`, TIME);

  return html`<main>
    <header>${MARK}<b>${words.brand}</b>${trip.car && signal}${notLive}</header>
    <div class="if-connected"><h1>${headline}</h1></div>
    <div class="if-disconnected"><h1>${words.lastUpdate(updatedAt)}</h1></div>
    <p>${detail}</p>
    <p>${trip.car?.placeName}</p>
    <figure>
      ${drawMap(trip, words.map)}
      <figcaption><a href="https://www.openstreetmap.org/copyright">${words.credit}</a></figcaption>
    </figure>
    ${trip.car && renderMapsLink(trip.car, words)} ${renderCar(trip)}
    <ol>
      ${trip.stops.map(({ label, area }) => html`<li><b>${label}</b><small>${area}</small></li>`)}
    </ol>
    <a class="emergency" href="tel:112">${words.emergency}</a>
  </main>`;
}

/** Unlike a `geo:` link, this one works on an iPhone too, and in a browser with no maps app. */
function renderMapsLink({ lat, lon }: LatLon, words: Words): Html {
  const url = `https://www.google.com/maps/search/?api=1&query=${lat.toFixed(5)},${lon.toFixed(5)}`;
  return html`<a class="open-maps" href="${url}" target="_blank" rel="noreferrer"
    >${words.openInMaps}</a
  >`;
}

function renderCar({ vehicle, driverFirstName, isTaxi }: SharedTrip): Html | null {
  if (!vehicle) return null;
  return html`<section>
    <div>
      <b>${driverFirstName}</b><small>${vehicle.colour} ${vehicle.make} ${vehicle.model}</small>
    </div>
    <span class="${isTaxi ? 'plate taxi' : 'plate'}">${formatPlate(vehicle.plate)}</span>
  </section>`;
}

function describeProgress(
  { stage, eta, startsAt }: SharedTrip,
  { language, now }: PageOptions,
): { headline: string; detail?: string } {
  const words = wordsIn[language];
  const locale = `${language}-IN`;
  if (stage === 'planned') {
    return {
      headline: words.stage.planned,
      detail: words.startsAt(startsAt.toLocaleString(locale, DAY_AND_TIME)),
    };
  }
  if (!eta || stage === 'at_pickup') return { headline: words.stage[stage] };

  // The page shows the time to the last stop, because whoever follows a trip is waiting for its
  // end.
  const target = eta.target === 'pickup' ? 'pickup' : 'dropOff';
  const { etaS } = (target === 'dropOff' && eta.stops.at(-1)) || eta;
  return {
    headline: words.eta[target](formatDuration(etaS, words)),
    detail: words.expectedAt(addSeconds(now, etaS).toLocaleString(locale, TIME)),
  };
}

function formatDuration(durationS: number, words: Words): string {
  const minutes = Math.max(1, Math.round(durationS / 60));
  if (minutes < 60) return words.minutes(minutes);
  return `${words.hours(Math.floor(minutes / 60))} ${words.minutes(minutes % 60)}`;
}
