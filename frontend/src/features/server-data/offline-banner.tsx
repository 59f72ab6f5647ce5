import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsOnline } from '@/api/connection';
import { t, useLanguage } from '@/i18n';
import { makeStyles } from '@/theme';
import { AnnouncedText } from '@/components/announced-text';
import { Icon } from '@/components/icon';

/**
 * While the server is out of reach, says so in a strip under the whole app. The app shrinks to
 * make room, so the strip covers no control, and the strip takes over the room for the home bar.
 */
export function WithOfflineBanner({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const language = useLanguage();
  const insets = useSafeAreaInsets();
  const insetsAbove = useMemo(
    () => (isOnline ? insets : { ...insets, bottom: 0 }),
    [isOnline, insets],
  );
  return (
    <View style={styles.page}>
      <View style={styles.fill}>
        <SafeAreaInsetsContext value={insetsAbove}>{children}</SafeAreaInsetsContext>
      </View>
      {!isOnline && (
        <View key={language} style={[styles.banner, { paddingBottom: insets.bottom }]}>
          <Icon icon={WifiOff} size={16} color="onBanner" />
          <AnnouncedText role="alert" variant="badge" color="onBanner" style={styles.text}>
            {t('shell.offline.banner')}
          </AnnouncedText>
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.banner,
  },
  text: { flexShrink: 1, paddingVertical: spacing.sm },
}));
