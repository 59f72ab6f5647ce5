import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Switch } from 'react-native-paper';
import { makeStyles, type Tone } from '@/theme';
import { IconTile } from './icon-tile';
import { ListRow } from './list-row';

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
    <ListRow
      accessibilityRole="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={caption}
      label={label}
      caption={caption}
      leading={icon && <IconTile icon={icon} tone={tone} size={36} />}
      trailing={
        <View aria-hidden style={styles.switch}>
          <Switch value={value} />
        </View>
      }
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={[styles.row, disabled && styles.dimmed, style]}
    />
  );
}

const useStyles = makeStyles(({ sizes }) => ({
  row: { minHeight: sizes.touch },
  dimmed: { opacity: 0.6 },
  switch: { pointerEvents: 'none' },
}));
