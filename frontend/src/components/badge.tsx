import type { ReactElement } from 'react';
import { Badge as PaperBadge } from 'react-native-paper';
import { makeStyles } from '@/theme';

/** Shows a count, or a dot for `true`, on its parent's top right corner. */
export function Badge({ value }: { value?: number | boolean }): ReactElement | null {
  const styles = useStyles();
  if (!value) return null;
  if (value === true)
    return <PaperBadge aria-hidden size={14} style={[styles.badge, styles.dot]} />;
  return (
    <PaperBadge aria-hidden size={22} allowFontScaling={false} style={[styles.badge, styles.count]}>
      {value > 9 ? '9+' : value}
    </PaperBadge>
  );
}

const useStyles = makeStyles(({ colors, spacing, typography }) => ({
  badge: {
    position: 'absolute',
    borderWidth: 2,
    borderColor: colors.surface,
    pointerEvents: 'none',
  },
  dot: { top: -2, right: -2 },
  count: { ...typography.badge, top: -5, right: -5, paddingHorizontal: spacing.xs },
}));
