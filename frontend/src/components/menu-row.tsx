import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, type Tone } from '../theme';
import { Icon } from './icon';
import { IconTile } from './icon-tile';
import { RowText } from './row-text';
import { Text } from './text';
import { Touchable } from './touchable';

interface MenuRowProps {
  label: string;
  caption?: string;
  icon?: LucideIcon;
  tone?: Tone;
  /** In place of the icon: an avatar, a drawing. */
  leading?: ReactNode;
  /** The current setting, before the arrow. */
  value?: string;
  /** Something to read before the arrow: a tag, an amount. */
  trailing?: ReactNode;
  /** A button of its own at the end, in place of the arrow. */
  action?: ReactNode;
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
  destructive,
  disabled,
  onPress,
}: MenuRowProps): ReactElement {
  const styles = useStyles();
  const rowStyle = [styles.row, action ? styles.beforeAction : null, disabled && styles.disabled];
  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={destructive ? 'danger' : tone} size={36} /> : leading}
      <RowText label={label} caption={caption} color={destructive ? 'danger' : undefined} />
      {value ? (
        <Text color="textMuted" align="right" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing}
      {onPress && !action && !destructive && (
        <Icon icon={ChevronRight} size={18} color="textMuted" />
      )}
    </>
  );
  return (
    <View style={styles.frame}>
      {onPress ? (
        <Touchable disabled={disabled} onPress={onPress} style={rowStyle}>
          {content}
        </Touchable>
      ) : (
        <View style={rowStyle}>{content}</View>
      )}
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  frame: { flexDirection: 'row', alignItems: 'center' },
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 60,
    paddingVertical: 10,
    paddingHorizontal: spacing.lg,
  },
  beforeAction: { paddingRight: spacing.xs },
  action: { paddingRight: spacing.sm },
  value: { maxWidth: '40%' },
  disabled: { opacity: 0.5 },
}));
