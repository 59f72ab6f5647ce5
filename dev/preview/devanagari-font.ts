// A phone draws Hindi in its own typeface, but a computer may have none, so the preview brings one.
import { NotoSansDevanagari_400Regular } from '@expo-google-fonts/noto-sans-devanagari/400Regular';
import { NotoSansDevanagari_500Medium } from '@expo-google-fonts/noto-sans-devanagari/500Medium';
import { NotoSansDevanagari_600SemiBold } from '@expo-google-fonts/noto-sans-devanagari/600SemiBold';
import { NotoSansDevanagari_700Bold } from '@expo-google-fonts/noto-sans-devanagari/700Bold';
import { fontFamilies } from '@humraah/frontend/src/theme/typography';
import { Asset } from 'expo-asset';

/** These are the Devanagari letters, and the two joiners that shape them. */
const DEVANAGARI = 'U+0900-097F, U+200C-200D';

const FILES = {
  [fontFamilies.regular]: NotoSansDevanagari_400Regular,
  [fontFamilies.medium]: NotoSansDevanagari_500Medium,
  [fontFamilies.semibold]: NotoSansDevanagari_600SemiBold,
  [fontFamilies.bold]: NotoSansDevanagari_700Bold,
};

/** Adds the letters to the app's own font families, so that the app needs no change to use them. */
export function addDevanagariFont(): void {
  for (const [family, file] of Object.entries(FILES)) {
    const source = `url("${Asset.fromModule(file).uri}")`;
    document.fonts.add(new FontFace(family, source, { unicodeRange: DEVANAGARI }));
  }
}
