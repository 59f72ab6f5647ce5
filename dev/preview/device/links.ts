import { showBanner } from '@humraah/dev-menu/banner';
import { createChannel } from '@humraah/dev-menu/channel';
import type { DeviceLinks } from '@humraah/frontend/src/device/device';

import { phoneStore } from './phone-store';

export const incomingLinks = createChannel<string>();

async function open(url: string): Promise<boolean> {
  const isUpi = url.includes('pay?pa=');
  if (isUpi && !phoneStore.getState().hasUpiApp) return false;

  phoneStore.setState(({ openedLinks }) => ({ openedLinks: [...openedLinks, url] }));
  if (/^https?:/.test(url)) window.open(url, '_blank', 'noopener');
  else showBanner({ title: 'A phone would open another app', body: url });
  return true;
}

export const links: DeviceLinks = {
  open,
  openDirections: ({ lat, lon }) => open(`geo:${lat},${lon}`),
  composeSms: (phones, text) => open(`sms:${phones.join(',')}?body=${encodeURIComponent(text)}`),
  async openSettings() {
    await open('app-settings:');
  },
  async openLocationSwitch() {
    await open('location-switch:');
  },
  async share(text) {
    await navigator.clipboard.writeText(text);
    showBanner({ title: 'Copied, where a phone would offer to share it', body: text });
  },
  copy: (text) => navigator.clipboard.writeText(text),
  getInitialUrl: async () => null,
  onUrl: incomingLinks.subscribe,
};
