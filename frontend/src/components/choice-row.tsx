import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, type Tone } from '@/theme';
import { IconTile } from './icon-tile';
import { RowText } from './row-text';
import { Touchable } from './touchable';

interface ChoiceRowProps {
  label: string;
  caption?: string;
  selected: boolean;
  onPress: () => void;
  icon?: LucideIcon;
  tone?: Tone;
  /** In place of the icon, such as a drawing of the car. */
  leading?: ReactNode;
  /** In place of the radio mark, such as the fare. */
  trailing?: ReactNode;
  /** An icon button of its own, before the radio mark. */
  action?: ReactNode;
  disabled?: boolean;
}

export function ChoiceRow({
  label,
  caption,
  selected,
  onPress,
  icon,
  tone,
  leading,
  trailing,
  action,
  disabled,
}: ChoiceRowProps): ReactElement {
  const styles = useStyles();
  const row = (
    <Touchable
      accessibilityRole="radio"
      aria-checked={selected}
      disabled={disabled}
      onPress={onPress}
      style={[styles.row, selected && styles.selected, disabled && styles.disabled]}
    >
      {icon ? <IconTile icon={icon} tone={tone} solid={selected} /> : leading}
      <RowText label={label} caption={caption} />
      {action ? <View style={styles.roomForAction} /> : null}
      {trailing ?? <View style={[styles.radio, selected && styles.radioOn]} />}
    </Touchable>
  );
  if (!action) return row;

  // The button lies over the row, since a screen reader could not reach it inside.
  return (
    <View style={styles.frame}>
      {row}
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radii, sizes, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.input,
    paddingVertical: 10,
    paddingHorizontal: 14,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  // The thicker border takes its room from the padding, so that nothing moves.
  selected: {
    paddingVertical: 9,
    paddingHorizontal: 13,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.primaryTint,
  },
  frame: { justifyContent: 'center' },
  roomForAction: { width: spacing.xxl },
  action: { position: 'absolute', right: sizes.touch + spacing.xs },
  disabled: { opacity: 0.5 },
  radio: {
    width: 22,
    height: 22,
    borderRadius: radii.full,
    borderWidth: 1.5,
    borderColor: colors.outline,
  },
  radioOn: { borderWidth: 7, borderColor: colors.primary },
}));
