import { findChromium } from '../browser/harness/chromium';
import { servePreview } from '../browser/harness/preview';
import { startDevServerProcess } from '../dev-server-process';

/**
 * Starts the preview and a dev server, unless PREVIEW_URL or API_URL names a running one. Returns a
 * function that stops what it started.
 */
export async function startServers() {
  findChromium();
  const stops: (() => Promise<void>)[] = [];
  const starters = { PREVIEW_URL: servePreview, API_URL: startDevServerProcess };
  for (const [setting, start] of Object.entries(starters)) {
    if (process.env[setting]) continue;
    const { url, stop } = await start();
    process.env[setting] = url;
    stops.push(stop);
  }
  return async () => {
    await Promise.all(stops.map((stop) => stop()));
  };
}
