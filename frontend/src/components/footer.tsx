import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useBottomInset } from '@/hooks/use-bottom-inset';
import { makeStyles, useTheme } from '@/theme';

/** Pins a screen's main action to the bottom, clear of the home bar. */
export function Footer({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const paddingBottom = useBottomInset() + useTheme().spacing.md;
  return <View style={[styles.footer, { paddingBottom }]}>{children}</View>;
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
