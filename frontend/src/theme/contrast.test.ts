import type { ColorName } from './colors';
import { darkTheme, lightTheme } from './themes';

function luminanceOf(hex: string) {
  const channel = (at: number) => {
    const share = parseInt(hex.slice(at, at + 2), 16) / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * channel(1) + 0.7152 * channel(3) + 0.0722 * channel(5);
}

function contrastOf(first: string, second: string) {
  const both = [luminanceOf(first), luminanceOf(second)];
  return (Math.max(...both) + 0.05) / (Math.min(...both) + 0.05);
}

function pair(inks: ColorName[], grounds: ColorName[]) {
  return inks.flatMap((ink) => grounds.map((ground) => [ink, ground] as const));
}

const textPairs = [
  ...pair(
    [
      'heading',
      'text',
      'textSecondary',
      'textMuted',
      'primary',
      'danger',
      'warning',
      'info',
      'dropOff',
    ],
    ['page', 'surface', 'surfaceMuted', 'primaryTint'],
  ),
  ...pair(['onPrimary'], ['pickup', 'stop', 'dropOff']),
  ...pair(['onHero'], ['hero', 'heroPanel']),
  ...pair(['onBanner', 'bannerAccent'], ['banner']),
];

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('the %s theme', (_name, { colors, tones }) => {
  it.each(textPairs)('keeps %s at 4.5:1 on %s', (ink, ground) => {
    expect(contrastOf(colors[ink], colors[ground])).toBeGreaterThanOrEqual(4.5);
  });

  it.each(pair(['outline', 'star'], ['page', 'surface']))(
    'keeps %s at 3:1 on %s',
    (ink, ground) => {
      expect(contrastOf(colors[ink], colors[ground])).toBeGreaterThanOrEqual(3);
    },
  );

  describe.each(Object.entries(tones))('the %s tone', (_tone, { main, tint }) => {
    it('reads on its tint', () => {
      expect(contrastOf(main, tint)).toBeGreaterThanOrEqual(4.5);
    });

    it('carries a label as a solid fill', () => {
      expect(contrastOf(colors.onPrimary, main)).toBeGreaterThanOrEqual(4.5);
    });

    it('carries the faintest text on its tint', () => {
      expect(contrastOf(colors.textMuted, tint)).toBeGreaterThanOrEqual(4.5);
    });
  });
});
