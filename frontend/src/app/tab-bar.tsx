import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import Route from 'lucide-react-native/icons/route';
import UsersRound from 'lucide-react-native/icons/users-round';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Icon, Text } from '@/components';
import { t, useLanguage } from '@/i18n';
import type { TabParams } from '@/router/routes';
import { makeStyles } from '@/theme';
import { aboveTabs } from './screens';

const ICONS: Record<keyof TabParams, LucideIcon> = {
  Taxi: CarTaxiFront,
  Carpool: UsersRound,
  Trips: Route,
  Wallet,
  Profile: CircleUserRound,
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const language = useLanguage();
  return (
    <View key={language}>
      {aboveTabs.map((Bar, index) => (
        <Bar key={index} />
      ))}
      <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
        {state.routes.map(({ key, name, params }, index) => (
          <TabButton
            key={key}
            name={name as keyof TabParams}
            isSelected={index === state.index}
            onPress={() => {
              // Lists listen for this to scroll back to their top.
              navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
              navigation.navigate(name, params);
            }}
          />
        ))}
      </View>
    </View>
  );
}

interface TabButtonProps {
  name: keyof TabParams;
  isSelected: boolean;
  onPress: () => void;
}

function TabButton({ name, isSelected, onPress }: TabButtonProps): ReactElement {
  const styles = useStyles();
  const label = t(`shell.tabs.${name}`);
  return (
    <Pressable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={({ pressed }) => [styles.tab, pressed && styles.pressed]}
    >
      <View style={[styles.pill, isSelected && styles.selectedPill]}>
        <Icon icon={ICONS[name]} size={22} color={isSelected ? 'onPrimary' : 'textMuted'} />
      </View>
      <Text
        variant="caption"
        weight={isSelected ? 'bold' : 'medium'}
        color={isSelected ? 'primary' : 'textMuted'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
      >
        {label}
      </Text>
    </Pressable>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: spacing.sm, paddingBottom: 6 },
  pressed: { opacity: 0.6 },
  pill: {
    width: 56,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 16,
    // Android squares the corners of a view that gains its first background after mounting.
    backgroundColor: colors.surface,
  },
  selectedPill: { backgroundColor: colors.primary },
}));
