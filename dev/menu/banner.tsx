import { Text, Touchable } from '@humraah/frontend/src/components';
import { makeStyles } from '@humraah/frontend/src/theme';
import { useEffect, type ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

const SHOWN_FOR_MS = 8000;

interface Banner {
  title: string;
  body: string;
  shownForMs?: number;
  onPress?: () => void;
}

const useBanner = create<Banner | null>(() => null);

/** Shows what the phone itself would: a text message, a notification. */
export function showBanner(banner: Banner): void {
  useBanner.setState(banner, true);
}

export function hideBanner(): void {
  useBanner.setState(null, true);
}

export function BannerHost(): ReactElement | null {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const banner = useBanner();

  useEffect(() => {
    const timer = setTimeout(hideBanner, banner?.shownForMs ?? SHOWN_FOR_MS);
    return () => clearTimeout(timer);
  }, [banner]);

  if (!banner) return null;
  return (
    <Touchable
      testID="dev-banner"
      style={[styles.banner, { top }]}
      onPress={() => {
        hideBanner();
        banner.onPress?.();
      }}
    >
      <Text variant="badge" color="bannerAccent">
        {banner.title}
      </Text>
      <Text variant="label" color="onBanner" numberOfLines={4}>
        {banner.body}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, radii, shadows, spacing }) => ({
  banner: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.lg,
    backgroundColor: colors.banner,
    ...shadows.floating,
  },
}));
