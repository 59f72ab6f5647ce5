import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '@/theme';
import { Text } from './text';

/** Sits on its parent's top right corner: a count, or a plain dot for `true`. */
export function Badge({ value }: { value?: number | boolean }): ReactElement | null {
  const styles = useStyles();
  if (!value) return null;
  if (value === true) return <View style={[styles.badge, styles.dot]} />;
  return (
    <View aria-hidden style={[styles.badge, styles.count]}>
      <Text variant="badge" color="onPrimary" maxFontSizeMultiplier={1}>
        {value > 9 ? '9+' : value}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radii, spacing }) => ({
  badge: {
    position: 'absolute',
    alignItems: 'center',
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.danger,
    pointerEvents: 'none',
  },
  dot: { top: -2, right: -2, width: 14, height: 14 },
  count: { top: -5, right: -5, minWidth: 22, paddingHorizontal: spacing.xs },
}));
