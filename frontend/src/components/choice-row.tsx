import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { RadioButton } from 'react-native-paper';
import { makeStyles, type Tone } from '@/theme';
import { IconTile } from './icon-tile';
import { ListRow } from './list-row';

interface ChoiceRowProps {
  label: string;
  caption?: string;
  selected: boolean;
  onPress: () => void;
  icon?: LucideIcon;
  tone?: Tone;
  /** This replaces the icon, for example with a drawing of the car. */
  leading?: ReactNode;
  /** This replaces the radio mark, for example with the fare. */
  trailing?: ReactNode;
  /** This is a separate icon button, shown before the radio mark. */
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
  // The whole row is the radio button, so the mark takes no touches and screen readers skip it.
  const mark = (
    <View aria-hidden style={styles.radio}>
      <RadioButton.Android value={label} status={selected ? 'checked' : 'unchecked'} />
    </View>
  );
  const row = (
    <ListRow
      accessibilityRole="radio"
      aria-checked={selected}
      label={label}
      caption={caption}
      leading={icon ? <IconTile icon={icon} tone={tone} solid={selected} /> : leading}
      trailing={
        <>
          {action ? <View style={styles.roomForAction} /> : null}
          {trailing ?? mark}
        </>
      }
      disabled={disabled}
      onPress={onPress}
      style={[styles.row, selected && styles.selected, disabled && styles.disabled]}
    />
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
    minHeight: sizes.input,
    paddingVertical: 10,
    paddingLeft: 14,
    paddingRight: 14,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  // The thicker border takes its room from the padding, so that nothing moves.
  selected: {
    paddingVertical: 9,
    paddingLeft: 13,
    paddingRight: 13,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.primaryTint,
  },
  frame: { justifyContent: 'center' },
  roomForAction: { width: spacing.xxl },
  action: { position: 'absolute', right: sizes.touch + spacing.xs },
  disabled: { opacity: 0.5 },
  // The negative margin takes back the room that Paper leaves around the mark for its ripple.
  radio: { margin: -7, pointerEvents: 'none' },
}));
