import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import ring from '../../../assets/offer_ring.wav';
import type { Unsubscribe } from '../device';

export function startOfferRing(): Unsubscribe {
  const player = createAudioPlayer(ring);
  let isStopped = false;

  // A driver who is online wants to hear offers even on a silenced phone, and over their maps app.
  setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' })
    .then(() => {
      if (!isStopped) player.play();
    })
    // iOS refuses to play during a call. The offer is still shown, and still vibrates.
    .catch(() => {});

  return () => {
    isStopped = true;
    player.pause();
    player.remove();
    player.release();
  };
}
