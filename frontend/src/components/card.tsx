import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Surface } from 'react-native-paper';
import { makeStyles } from '@/theme';
import { Touchable } from './touchable';

interface CardProps {
  children: ReactNode;
  /** Rides and trips use `large`, a card over a map uses `floating`, and `hero` is green. */
  variant?: 'plain' | 'large' | 'floating' | 'hero';
  /** Turn this off for rows that run from edge to edge. */
  padded?: boolean;
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

// Paper's Card cannot give its tappable part a role or a label, so this uses its Surface.
export function Card({
  children,
  variant = 'plain',
  padded = true,
  onPress,
  accessibilityLabel,
  style,
}: CardProps): ReactElement {
  const styles = useStyles();
  const cardStyle = [styles.card, styles[variant], padded && styles.padded, style];
  return onPress ? (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={cardStyle}>
      {children}
    </Touchable>
  ) : (
    <Surface mode="flat" elevation={0} aria-label={accessibilityLabel} style={cardStyle}>
      {children}
    </Surface>
  );
}

const useStyles = makeStyles(({ colors, radii, shadows, spacing }) => ({
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    ...shadows.card,
  },
  plain: { borderRadius: radii.lg },
  large: { borderRadius: radii.xl },
  floating: { borderRadius: radii.xl, ...shadows.floating },
  hero: { borderRadius: radii.xl, borderWidth: 0, backgroundColor: colors.hero },
  padded: { padding: spacing.lg, gap: spacing.md },
}));
