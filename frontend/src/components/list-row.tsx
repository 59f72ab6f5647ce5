import type { ReactElement, ReactNode } from 'react';
import { View, type AccessibilityProps, type StyleProp, type ViewStyle } from 'react-native';
import { List } from 'react-native-paper';
import { makeStyles, useTheme, type ColorName } from '@/theme';
import { Text } from './text';

interface ListRowProps extends AccessibilityProps {
  label: string;
  labelColor?: ColorName;
  caption?: string;
  leading?: ReactNode;
  /** This is shown beside the label, and moves under it when there is no room. */
  detail?: ReactNode;
  trailing?: ReactNode;
  disabled?: boolean;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** Lays out a MenuRow, a ChoiceRow or a SwitchRow. */
export function ListRow({
  label,
  labelColor,
  caption,
  leading,
  detail,
  trailing,
  onPress,
  style,
  ...rest
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <List.Item
      {...rest}
      accessible={onPress !== undefined}
      onPress={onPress && (() => onPress())}
      borderless
      rippleColor={colors.pressed}
      underlayColor={colors.pressed}
      left={() => leading}
      title={() => (
        <>
          <View style={styles.words}>
            <Text variant="row" color={labelColor}>
              {label}
            </Text>
            {caption ? <Text variant="caption">{caption}</Text> : null}
          </View>
          {detail}
        </>
      )}
      right={() => trailing}
      style={[styles.item, style]}
      containerStyle={styles.row}
      contentStyle={styles.content}
    />
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  // Paper sets `paddingRight`, which wins over `paddingHorizontal`, so a row must name each side.
  item: { justifyContent: 'center', paddingVertical: 0, paddingRight: 0 },
  row: { alignItems: 'center', gap: spacing.md, marginVertical: 0 },
  content: {
    flexBasis: 0,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-start',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
    paddingLeft: 0,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
}));
