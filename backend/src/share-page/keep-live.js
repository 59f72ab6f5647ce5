// Runs in the visitor's browser. The server draws the page, so this only fetches it again.
const REFRESH_EVERY_MS = 5e3;
const TIMEOUT_MS = 15e3;

async function refresh() {
  if (document.hidden || document.querySelector('main.over')) return;
  const main = await fetchMain().catch(() => null);
  document.querySelector('#reconnecting').hidden = main !== null;

  const shown = document.querySelector('main');
  if (main && !main.isEqualNode(shown)) shown.replaceWith(main);
}

async function fetchMain() {
  const response = await fetch(location.href, { signal: AbortSignal.timeout(TIMEOUT_MS) });
  // When rate limited, the page keeps the last position, which is more use to a visitor than an
  // error.
  if (response.status === 429) return null;
  return new DOMParser().parseFromString(await response.text(), 'text/html').querySelector('main');
}

setInterval(refresh, REFRESH_EVERY_MS);
document.addEventListener('visibilitychange', refresh);
window.addEventListener('offline', refresh);
window.addEventListener('online', refresh);
