import { Image, type ImageSource } from 'expo-image';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar as PaperAvatar } from 'react-native-paper';
import { t } from '@/i18n';
import { makeStyles, useTheme } from '@/theme';

const TONES = ['brand', 'info', 'seats', 'dropOff'] as const;

interface AvatarProps {
  name: string;
  source?: ImageSource | null;
  size?: number;
  verified?: boolean;
  /** Draws a rounded square instead of a circle. */
  square?: boolean;
}

/** The initials lie under the photo, so they show while it loads and if it never does. */
export function Avatar({ name, source, size = 48, verified, square }: AvatarProps): ReactElement {
  const styles = useStyles();
  const { colors, fontFamilies, tones } = useTheme();
  const { main, tint } = tones[TONES[name.length % TONES.length] ?? 'brand'];
  return (
    <View style={{ width: size, height: size }}>
      <View aria-hidden style={[styles.face, { borderRadius: size * (square ? 0.3 : 0.5) }]}>
        <PaperAvatar.Text
          label={initialsOf(name)}
          size={size}
          color={main}
          maxFontSizeMultiplier={1}
          style={[styles.initials, { backgroundColor: tint }]}
          labelStyle={{
            fontFamily: fontFamilies.semibold,
            fontSize: size * 0.36,
            lineHeight: size * 0.6,
          }}
        />
        {source && (
          <Image source={source} recyclingKey={source.uri} style={StyleSheet.absoluteFill} />
        )}
      </View>
      {verified && (
        <View accessible role="img" aria-label={t('common.verified')} style={styles.tick}>
          <Check size={Math.round(4 + size / 8)} strokeWidth={4} color={colors.onPrimary} />
        </View>
      )}
    </View>
  );
}

/** Returns the first letters of a name's first and last words, in any script. */
function initialsOf(name: string): string {
  const letters = name.split(/\s+/).flatMap((word) => word.match(/\p{L}/u) ?? []);
  const ends = letters.length > 1 ? [letters[0], letters.at(-1)] : letters;
  return ends.join('').toUpperCase();
}

const useStyles = makeStyles(({ colors, radii }) => ({
  face: { overflow: 'hidden' },
  initials: { borderRadius: 0 },
  tick: {
    position: 'absolute',
    right: -3,
    bottom: -3,
    padding: 3,
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.primary,
  },
}));
