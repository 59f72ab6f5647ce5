import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, type Tone } from '@/theme';
import { Icon } from './icon';
import { IconTile } from './icon-tile';
import { ListRow } from './list-row';
import { Text } from './text';

interface MenuRowProps {
  label: string;
  caption?: string;
  icon?: LucideIcon;
  tone?: Tone;
  /** This replaces the icon, for example with an avatar. */
  leading?: ReactNode;
  /** The current setting is shown before the arrow. */
  value?: string;
  /** This is shown before the arrow, and suits a tag or an amount. */
  trailing?: ReactNode;
  /** This is a separate button that replaces the arrow. */
  action?: ReactNode;
  /** Keeps amounts in one column, in a list where only some rows open. */
  hideArrow?: boolean;
  destructive?: boolean;
  disabled?: boolean;
  onPress?: () => void;
}

export function MenuRow({
  label,
  caption,
  icon,
  tone,
  leading,
  value,
  trailing,
  action,
  hideArrow,
  destructive,
  disabled,
  onPress,
}: MenuRowProps): ReactElement {
  const styles = useStyles();
  const hasArrow = onPress && !action && !destructive && !hideArrow;
  return (
    <View style={styles.frame}>
      <ListRow
        accessibilityRole={onPress && 'button'}
        label={label}
        labelColor={destructive ? 'danger' : undefined}
        caption={caption}
        leading={
          icon ? <IconTile icon={icon} tone={destructive ? 'danger' : tone} size={36} /> : leading
        }
        detail={
          <>
            {value ? <Text color="textMuted">{value}</Text> : null}
            {trailing}
          </>
        }
        trailing={hasArrow && <Icon icon={ChevronRight} size={18} color="textMuted" />}
        disabled={disabled}
        onPress={onPress}
        style={[styles.row, action ? styles.beforeAction : null, disabled && styles.disabled]}
      />
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  frame: { flexDirection: 'row', alignItems: 'center' },
  row: {
    flex: 1,
    minHeight: 60,
    paddingVertical: 10,
    paddingLeft: spacing.lg,
    paddingRight: spacing.lg,
  },
  beforeAction: { paddingRight: spacing.xs },
  action: { paddingRight: spacing.sm },
  disabled: { opacity: 0.5 },
}));
