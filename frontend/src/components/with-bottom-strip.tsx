import { useMemo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { makeStyles, useTheme, type ColorName } from '@/theme';

interface WithBottomStripProps {
  strip: ReactElement | null;
  color: ColorName;
  children: ReactNode;
}

/**
 * Draws a strip under its children, which shrink to make room, so the strip covers no control. The
 * strip takes over the room for the home bar.
 */
export function WithBottomStrip({ strip, color, children }: WithBottomStripProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const hasStrip = strip !== null;
  const insetsAbove = useMemo(
    () => (hasStrip ? { ...insets, bottom: 0 } : insets),
    [hasStrip, insets],
  );
  return (
    <View style={styles.page}>
      <View style={styles.fill}>
        <SafeAreaInsetsContext value={insetsAbove}>{children}</SafeAreaInsetsContext>
      </View>
      {hasStrip && (
        <View style={{ paddingBottom: insets.bottom, backgroundColor: colors[color] }}>
          {strip}
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
}));
