import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable, View, type StyleProp, type ViewStyle } from 'react-native';
import { ActivityIndicator, IconButton as PaperIconButton } from 'react-native-paper';
import { t } from '@/i18n';
import { makeStyles, useTheme, type ColorName } from '@/theme';
import { Badge } from './badge';
import { Icon } from './icon';
import { Text } from './text';

const ICON_COLORS = {
  plain: 'heading',
  outlined: 'heading',
  floating: 'heading',
  tonal: 'primary',
  primary: 'onPrimary',
  danger: 'danger',
  onHero: 'onHero',
} satisfies Record<string, ColorName>;

interface IconButtonProps {
  icon: LucideIcon;
  /** A screen reader says this as the button's name. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof ICON_COLORS;
  size?: 'small' | 'large';
  /** This word is shown under the circle. */
  caption?: string;
  /** Pass a number to show an unread count, or `true` to show a dot. */
  badge?: number | boolean;
  loading?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  size = 'small',
  caption,
  badge,
  loading = false,
  disabled = false,
  style,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = ICON_COLORS[variant];
  const hasCount = typeof badge === 'number' && badge > 0;
  const isBlocked = disabled || loading;
  return (
    <View style={[styles.button, disabled && styles.dimmed, style]}>
      <View>
        <PaperIconButton
          icon={() =>
            loading ? (
              <ActivityIndicator aria-hidden size={20} color={colors[color]} />
            ) : (
              <Icon icon={icon} size={22} color={color} />
            )
          }
          accessibilityLabel={label}
          aria-valuetext={hasCount ? t('common.unread', { count: badge }) : undefined}
          aria-busy={loading}
          disabled={isBlocked}
          onPress={() => onPress()}
          rippleColor={colors.pressed}
          style={[styles.circle, styles[size], variant !== 'plain' && styles[variant]]}
        />
        <Badge value={badge} />
      </View>
      {caption ? (
        // The caption can be tapped too. Screen readers skip it, because the button has the label.
        <Pressable
          accessible={false}
          focusable={false}
          disabled={isBlocked}
          onPress={() => onPress()}
          style={({ pressed }) => pressed && styles.dimmed}
        >
          <Text
            accessible={false}
            importantForAccessibility="no"
            variant="caption"
            weight="medium"
            color="textSecondary"
            align="center"
          >
            {caption}
          </Text>
        </Pressable>
      ) : null}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radii, shadows, sizes, spacing, tones }) => ({
  button: { alignItems: 'center', gap: spacing.xs },
  dimmed: { opacity: 0.45 },
  circle: { margin: 0, borderRadius: radii.full },
  small: { width: sizes.touch, height: sizes.touch },
  large: { width: sizes.button, height: sizes.button },
  outlined: { backgroundColor: colors.surface, borderWidth: 1.5, borderColor: colors.divider },
  floating: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.divider,
    ...shadows.raised,
  },
  tonal: { backgroundColor: colors.primaryTint },
  primary: { backgroundColor: colors.primary },
  danger: { backgroundColor: tones.danger.tint },
  onHero: { backgroundColor: colors.heroPanel },
}));
