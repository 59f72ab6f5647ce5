import { Image, type ImageSource } from 'expo-image';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '@/i18n';
import { makeStyles, useTheme } from '@/theme';
import { initialsOf } from './initials';
import { Text } from './text';

const TONES = ['brand', 'info', 'seats', 'dropOff'] as const;

interface AvatarProps {
  name: string;
  source?: ImageSource | null;
  size?: number;
  verified?: boolean;
  /** A rounded square, as on Profile. */
  square?: boolean;
}

/** The initials lie under the photo, so they show while it loads and if it never does. */
export function Avatar({ name, source, size = 48, verified, square }: AvatarProps): ReactElement {
  const styles = useStyles();
  const { colors, tones } = useTheme();
  const { main, tint } = tones[TONES[name.length % TONES.length] ?? 'brand'];
  const box = { width: size, height: size };
  return (
    <View style={box}>
      <View
        aria-hidden
        style={[
          styles.face,
          box,
          { borderRadius: size * (square ? 0.3 : 0.5), backgroundColor: tint },
        ]}
      >
        <Text
          weight="semibold"
          allowFontScaling={false}
          style={{ color: main, fontSize: size * 0.36, lineHeight: size * 0.6 }}
        >
          {initialsOf(name)}
        </Text>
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

const useStyles = makeStyles(({ colors, radii }) => ({
  face: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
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
