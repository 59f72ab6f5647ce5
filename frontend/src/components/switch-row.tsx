import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable, View, type StyleProp, type ViewStyle } from 'react-native';
import { Switch } from 'react-native-paper';
import { makeStyles, type Tone } from '@/theme';
import { IconTile } from './icon-tile';
import { RowText } from './row-text';

interface SwitchRowProps {
  label: string;
  caption?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  icon?: LucideIcon;
  tone?: Tone;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The whole row is the control, for thumbs and screen readers alike. */
export function SwitchRow({
  label,
  caption,
  value,
  onChange,
  icon,
  tone,
  disabled,
  style,
}: SwitchRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={caption}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={({ pressed }) => [styles.row, (pressed || disabled) && styles.dimmed, style]}
    >
      {icon && <IconTile icon={icon} tone={tone} size={36} />}
      <RowText label={label} caption={caption} />
      <View aria-hidden style={styles.switch}>
        <Switch value={value} />
      </View>
    </Pressable>
  );
}

const useStyles = makeStyles(({ sizes, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: sizes.touch },
  dimmed: { opacity: 0.6 },
  switch: { pointerEvents: 'none' },
}));
