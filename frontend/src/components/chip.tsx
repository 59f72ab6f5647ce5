import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { Pressable, View, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles } from '@/theme';
import { Icon } from './icon';
import { Text } from './text';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  selected?: boolean;
  /** Adds an arrow: the chip opens a list of choices. */
  dropdown?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

/** A chip is drawn 38 points high, inside a touch target of 44, which Paper's Chip cannot do. */
export function Chip({
  label,
  onPress,
  icon,
  selected,
  dropdown,
  disabled,
  accessibilityLabel = label,
  style,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = selected ? 'onPrimary' : 'text';
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-selected={selected}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, (pressed || disabled) && styles.dimmed, style]}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {icon && <Icon icon={icon} size={16} color={color} />}
        <Text variant="label" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {dropdown && <Icon icon={ChevronDown} size={16} color={color} />}
      </View>
    </Pressable>
  );
}

const useStyles = makeStyles(({ colors, radii, sizes }) => ({
  target: {
    minHeight: sizes.touch,
    minWidth: sizes.touch,
    justifyContent: 'center',
    flexShrink: 1,
  },
  dimmed: { opacity: 0.5 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 38,
    paddingHorizontal: 14,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surfaceMuted,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1 },
}));
