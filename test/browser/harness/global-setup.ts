import { findChromium } from './chromium';
import { servePreview } from './preview';

export default async function setUp() {
  // A missing Chromium is reported before the slow build, and not after it.
  findChromium();
  const { url, stop } = await servePreview();
  process.env.PREVIEW_URL = url;
  return stop;
}
