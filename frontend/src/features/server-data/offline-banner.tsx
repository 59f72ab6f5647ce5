import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useIsOnline } from '@/api/connection';
import { AnnouncedText, Icon, WithBottomStrip } from '@/components';
import { t, useLanguage } from '@/i18n';
import { makeStyles } from '@/theme';

/** While the server is out of reach, says so in a strip under the whole app. */
export function WithOfflineBanner({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const language = useLanguage();
  const banner = (
    <View key={language} style={styles.banner}>
      <Icon icon={WifiOff} size={16} color="onBanner" />
      <AnnouncedText role="alert" variant="badge" color="onBanner" style={styles.text}>
        {t('shell.offline.banner')}
      </AnnouncedText>
    </View>
  );
  return (
    <WithBottomStrip color="banner" strip={isOnline ? null : banner}>
      {children}
    </WithBottomStrip>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  text: { flexShrink: 1, paddingVertical: spacing.sm },
}));
