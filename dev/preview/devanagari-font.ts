// A phone draws Hindi in its own typeface, but a computer may have none, so the preview brings one.
import { NotoSansDevanagari_400Regular } from '@expo-google-fonts/noto-sans-devanagari/400Regular';
import { NotoSansDevanagari_500Medium } from '@expo-google-fonts/noto-sans-devanagari/500Medium';
import { NotoSansDevanagari_600SemiBold } from '@expo-google-fonts/noto-sans-devanagari/600SemiBold';
import { NotoSansDevanagari_700Bold } from '@expo-google-fonts/noto-sans-devanagari/700Bold';
import { fontFamilies } from '@humraah/frontend/src/theme/typography';
import { Asset } from 'expo-asset';

/** These are the Devanagari letters, and the two joiners that shape them. */
const DEVANAGARI = 'U+0900-097F, U+200C-200D';

/** An app in Hindi asks for the system's font, and react-native-web's list for that ends in this. */
const SYSTEM_FAMILY = 'Arial';

const FACES = [
  { weight: '400', appFamily: fontFamilies.regular, file: NotoSansDevanagari_400Regular },
  { weight: '500', appFamily: fontFamilies.medium, file: NotoSansDevanagari_500Medium },
  { weight: '600', appFamily: fontFamilies.semibold, file: NotoSansDevanagari_600SemiBold },
  { weight: '700', appFamily: fontFamilies.bold, file: NotoSansDevanagari_700Bold },
];

/** Adds the letters to the families that the app asks for, so that the app needs no change. */
export function addDevanagariFont(): void {
  for (const { weight, appFamily, file } of FACES) {
    const source = `url("${Asset.fromModule(file).uri}")`;
    document.fonts.add(new FontFace(appFamily, source, { unicodeRange: DEVANAGARI }));
    document.fonts.add(new FontFace(SYSTEM_FAMILY, source, { unicodeRange: DEVANAGARI, weight }));
  }
}
