// Runs in the visitor's browser. The server draws the page, so this only fetches it again.
const REFRESH_EVERY_MS = 5e3;
const TIMEOUT_MS = 15e3;

async function refresh() {
  if (document.hidden || document.querySelector('main.over')) return;
  const main = await fetchMain().catch(() => null);
  document.querySelector('#reconnecting').hidden = main !== null;
  if (!main) return;

  addressStreetTiles(main);
  update(document.querySelector('main'), main);
}

function addressStreetTiles(main) {
  const theme = window.matchMedia('(prefers-color-scheme: dark)').matches ? 'dark' : 'light';
  const page = location.pathname.replace(/\/$/, '');
  for (const image of main.querySelectorAll('[data-tile]')) {
    image.setAttribute('href', `${page}/streets/${theme}/${image.dataset.tile}`);
  }
}

/** Replaces only the parts that differ, so that the streets stay loaded. */
function update(shown, fresh) {
  if (shown.isEqualNode(fresh)) return;
  const isSameShell =
    shown.cloneNode().isEqualNode(fresh.cloneNode()) &&
    shown.childNodes.length === fresh.childNodes.length;
  if (isSameShell)
    [...fresh.childNodes].forEach((node, idx) => update(shown.childNodes[idx], node));
  else shown.replaceWith(fresh);
}

/** A tile with no address shows nothing, and is replaced at the next refresh. */
function clearFailedTile({ target }) {
  if (target.matches('[data-tile]')) target.removeAttribute('href');
}

async function fetchMain() {
  const response = await fetch(location.href, { signal: AbortSignal.timeout(TIMEOUT_MS) });
  // When rate limited, the page keeps the last position, which is more use to a visitor than an
  // error.
  if (response.status === 429) return null;
  return new DOMParser().parseFromString(await response.text(), 'text/html').querySelector('main');
}

document.addEventListener('error', clearFailedTile, { capture: true });
addressStreetTiles(document.querySelector('main'));
setInterval(refresh, REFRESH_EVERY_MS);
document.addEventListener('visibilitychange', refresh);
window.addEventListener('offline', refresh);
window.addEventListener('online', refresh);
