import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { makeStyles, useTheme, type ColorName } from '@/theme';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const LABEL_COLORS = {
  primary: 'onPrimary',
  secondary: 'heading',
  tonal: 'primary',
  danger: 'onPrimary',
  quiet: 'primary',
  quietDanger: 'danger',
} satisfies Record<string, ColorName>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_COLORS;
  size?: 'large' | 'small';
  icon?: LucideIcon;
  /** Shows a spinner and ignores taps, so that nothing is sent twice. */
  loading?: boolean;
  disabled?: boolean;
  /** Shares a row's width with its neighbours. */
  grow?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

/** Describes the button that a notice, a heading or an empty state offers. */
export interface Action {
  label: string;
  onPress: () => void;
  loading?: boolean;
  disabled?: boolean;
}

// Paper's Button cuts its label to one line, which loses words in Hindi and at large text sizes.
export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  loading = false,
  disabled = false,
  grow,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const isLarge = size === 'large';
  const isQuiet = variant === 'quiet' || variant === 'quietDanger';
  const color = disabled ? 'textMuted' : LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={onPress}
      style={[
        styles.button,
        styles[size],
        !isQuiet && styles[disabled ? 'disabled' : variant],
        variant === 'primary' && isLarge && !disabled && styles.lifted,
        grow && styles.grow,
        style,
      ]}
    >
      {loading && <ActivityIndicator aria-hidden size={20} color={colors[color]} />}
      {!loading && icon && <Icon icon={icon} size={isLarge ? 20 : 18} color={color} />}
      <Text
        variant={isLarge ? 'section' : 'label'}
        weight="semibold"
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, radii, shadows, sizes, spacing }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
  },
  large: { minHeight: sizes.button, paddingHorizontal: 20 },
  small: { minHeight: sizes.touch, paddingHorizontal: spacing.lg },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.surface, borderWidth: 1.5, borderColor: colors.divider },
  tonal: { backgroundColor: colors.primaryTint },
  danger: { backgroundColor: colors.danger },
  disabled: { backgroundColor: colors.divider },
  lifted: shadows.button,
  grow: { flex: 1, paddingHorizontal: spacing.sm },
  label: { flexShrink: 1 },
}));
