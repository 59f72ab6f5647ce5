import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { startOfferRing } from './offer-ring';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

const player = { play: jest.fn(), pause: jest.fn(), remove: jest.fn(), release: jest.fn() };
const audioMode = Promise.resolve();

beforeEach(() => {
  jest.resetAllMocks();
  jest.mocked(createAudioPlayer).mockReturnValue(player);
  jest.mocked(setAudioModeAsync).mockReturnValue(audioMode);
});

it('plays once the audio mode is set', async () => {
  startOfferRing();

  await audioMode;

  expect(player.play).toHaveBeenCalled();
});

it('never starts for an offer that was answered at once', async () => {
  const stop = startOfferRing();

  stop();

  await audioMode;
  expect(player.play).not.toHaveBeenCalled();
});

it('frees its player when it stops', () => {
  const stop = startOfferRing();

  stop();

  expect(player.release).toHaveBeenCalled();
});
