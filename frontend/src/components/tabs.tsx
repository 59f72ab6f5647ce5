import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '@/theme';
import { Text } from './text';
import { Touchable } from './touchable';

interface TabsProps<Value extends string> {
  tabs: readonly { value: Value; label: string; count?: number }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Shares the width among two to four tabs. For more, use a ChipRow. */
export function Tabs<Value extends string>({
  tabs,
  value,
  onChange,
}: TabsProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.tabs}>
      {tabs.map((tab) => {
        const isSelected = tab.value === value;
        return (
          <Touchable
            key={tab.value}
            accessibilityRole="tab"
            aria-selected={isSelected}
            onPress={() => onChange(tab.value)}
            style={[styles.tab, tabs.length === 2 && styles.half]}
          >
            <Text
              variant="row"
              color={isSelected ? 'primary' : 'textMuted'}
              align="center"
              style={styles.label}
            >
              {tab.label}
            </Text>
            {tab.count ? (
              <View style={styles.count}>
                <Text variant="badge">{tab.count}</Text>
              </View>
            ) : null}
            {isSelected && <View style={styles.underline} />}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radii, spacing }) => ({
  tabs: {
    flexDirection: 'row',
    paddingHorizontal: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.surface,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 48,
    paddingHorizontal: spacing.sm,
  },
  half: { flexBasis: 0 },
  label: { flexShrink: 1 },
  count: {
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: 6,
    borderRadius: radii.full,
    backgroundColor: colors.surfaceMuted,
  },
  underline: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    bottom: 0,
    height: 3,
    borderTopLeftRadius: 3,
    borderTopRightRadius: 3,
    backgroundColor: colors.primary,
  },
}));
