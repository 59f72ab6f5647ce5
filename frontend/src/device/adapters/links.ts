import { setStringAsync } from 'expo-clipboard';
import * as Linking from 'expo-linking';
import { Linking as NativeLinking, Platform, Share } from 'react-native';

import type { Coordinates, DeviceLinks, TravelMode } from '../device';

/** Development tools start the app through links of their own, which lead to no screen. */
function isOurLink(url: string | null): url is string {
  return url?.startsWith('humraah://') ?? false;
}

/** Opens a link without asking `canOpenURL`, which knows only the schemes in the build. */
async function open(url: string): Promise<boolean> {
  try {
    await Linking.openURL(url);
    return true;
  } catch {
    return false;
  }
}

async function openDirections({ lat, lon }: Coordinates, mode: TravelMode): Promise<boolean> {
  const point = `${lat},${lon}`;
  const letter = mode === 'driving' ? 'd' : 'w';
  const [googleMaps, anyMaps] =
    Platform.OS === 'ios'
      ? [
          `comgooglemaps://?daddr=${point}&directionsmode=${mode}`,
          `maps://?daddr=${point}&dirflg=${letter}`,
        ]
      : [`google.navigation:q=${point}&mode=${letter}`, `geo:${point}?q=${point}`];
  return (await open(googleMaps)) || open(anyMaps);
}

function composeSms(phones: readonly string[], text: string): Promise<boolean> {
  const recipients = phones.map((phone) => phone.replace(/[^+\d]/g, '')).join(',');
  const body = encodeURIComponent(text);
  return open(
    Platform.OS === 'ios'
      ? `sms:/open?addresses=${recipients}&body=${body}`
      : `sms:${recipients}?body=${body}`,
  );
}

export const links: DeviceLinks = {
  open,
  openDirections,
  composeSms,
  openSettings: () => Linking.openSettings(),
  openLocationSwitch: () =>
    Platform.OS === 'android'
      ? NativeLinking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings(),

  async share(text) {
    await Share.share({ message: text });
  },

  async copy(text) {
    await setStringAsync(text);
  },

  async getInitialUrl() {
    const url = await Linking.getInitialURL();
    return isOurLink(url) ? url : null;
  },

  onUrl(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => {
      if (isOurLink(url)) listener(url);
    });
    return () => subscription.remove();
  },
};
