import { wordTime } from '@humraah/contract';
import type { SharedSos } from '../service/trips/shared-sos';
import { html, type Html } from './html';
import {
  renderCar,
  renderHeader,
  renderMap,
  renderMapsLink,
  renderStops,
  wordPlace,
  type PageOptions,
} from './parts';
import { wordsIn } from './words';

/** The page follows the sender's phone. If that has sent no position, it follows the car. */
export function renderSos(sos: SharedSos, options: PageOptions): Html {
  const words = wordsIn[options.language];
  const { map, senderFirstName, startedAt } = sos;
  const followed = map?.phone ?? map?.car ?? null;
  const describePlace = map?.phone ? words.sos.phoneAt : words.sos.carAt;

  return html`<main class="sos">
    ${renderHeader(followed, options)}
    <h1>${words.sos.headline(senderFirstName)}</h1>
    <p>${words.sos.sentAt(wordTime(options.language, startedAt))}</p>
    <a class="call-112" href="tel:112">${words.sos.call}</a>
    ${renderCar(sos)} ${map && renderMap(map, words)}
    <h2>
      ${followed ? describePlace(wordPlace(followed.placeName, words)) : words.sos.noPosition}
    </h2>
    ${followed && renderMapsLink(followed, words.sos.openInMaps)} ${map && renderStops(map, words)}
  </main>`;
}
