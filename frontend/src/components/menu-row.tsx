import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, type Tone } from '@/theme';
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
  const rowStyle = [styles.row, action ? styles.beforeAction : null, disabled && styles.disabled];
  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={destructive ? 'danger' : tone} size={36} /> : leading}
      <View style={styles.middle}>
        <View style={styles.words}>
          <RowText label={label} caption={caption} color={destructive ? 'danger' : undefined} />
        </View>
        {value ? <Text color="textMuted">{value}</Text> : null}
        {trailing}
      </View>
      {onPress && !action && !destructive && !hideArrow && (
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
  // A value or tag that would squeeze the words drops under them instead.
  middle: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  words: { flexDirection: 'row', flexGrow: 1, flexShrink: 1, flexBasis: 120 },
  disabled: { opacity: 0.5 },
}));
