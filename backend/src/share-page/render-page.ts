import { hash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { wordDayTime, wordDuration, wordTime } from '@humraah/contract';
import { addSeconds } from 'date-fns/addSeconds';
import type { NoTrip, SharedTrip } from '../service/trips/share-trip';
import type { SharedSos } from '../service/trips/shared-sos';
import { Html, html } from './html';
import {
  isSilent,
  MARK,
  renderCar,
  renderHeader,
  renderMap,
  renderMapsLink,
  renderStops,
  wordPlace,
  type PageOptions,
} from './parts';
import { renderSos } from './render-sos';
import { wordsIn } from './words';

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

export function renderPage(shown: SharedTrip | SharedSos | NoTrip, options: PageOptions): string {
  const words = wordsIn[options.language];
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
        ${renderMain(shown, options)}
      </body>
    </html>`.source;
}

function renderMain(shown: SharedTrip | SharedSos | NoTrip, options: PageOptions): Html {
  const words = wordsIn[options.language];
  if (typeof shown === 'string') {
    return html`<main class="over">
      ${MARK}
      <h1>${words[shown]}</h1>
      <p>${words.brand}</p>
    </main>`;
  }
  return 'stage' in shown ? renderTrip(shown, options) : renderSos(shown, options);
}

function renderTrip(trip: SharedTrip, options: PageOptions): Html {
  const words = wordsIn[options.language];
  const { car } = trip.map;
  // The ETA is hidden while the car is silent, because a time worked out from an old position would
  // mislead.
  const eta = car && isSilent(car, options) ? null : trip.eta;
  const { headline, detail } = describeProgress({ ...trip, eta }, options);
  const updatedAt = wordTime(options.language, options.now);

  return html`<main>
    ${renderHeader(car, options)}
    <div class="if-connected"><h1>${headline}</h1></div>
    <div class="if-disconnected"><h1>${words.lastUpdate(updatedAt)}</h1></div>
    <p>${detail}</p>
    <p>${car && wordPlace(car.placeName, words)}</p>
    ${renderMap(trip.map, words)} ${car && renderMapsLink(car, words.openInMaps)} ${renderCar(trip)}
    ${renderStops(trip.map, words)}
    <a class="emergency" href="tel:112">${words.emergency}</a>
  </main>`;
}

function describeProgress(
  { stage, eta, startsAt }: SharedTrip,
  { language, now }: PageOptions,
): { headline: string; detail?: string } {
  const words = wordsIn[language];
  if (stage === 'planned') {
    return {
      headline: words.stage.planned,
      detail: words.startsAt(wordDayTime(language, startsAt, now)),
    };
  }
  if (!eta || stage === 'at_pickup') return { headline: words.stage[stage] };

  // The page shows the time to the last stop, because whoever follows a trip is waiting for its
  // end.
  const target = eta.target === 'pickup' ? 'pickup' : 'dropOff';
  const { etaS } = (target === 'dropOff' && eta.stops.at(-1)) || eta;
  return {
    headline: words.eta[target](wordDuration(language, etaS)),
    detail: words.expectedAt(wordTime(language, addSeconds(now, etaS))),
  };
}
