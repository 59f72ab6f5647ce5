import { formatRupees, type Wallet } from '@humraah/contract';
import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useMe } from '@/api/me';
import { Card, Column, Icon, Text, Touchable } from '@/components';
import { t } from '@/i18n';
import { useStyles } from '../wallet.style';

export function BalanceCard({ wallet }: { wallet: Wallet }): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const canEarn = useMe().data?.verificationStatus === 'approved';
  const hasEarnings = wallet.withdrawablePaise > 0;

  return (
    <Card variant="hero" padded={false}>
      <View style={styles.disc} />
      <Column accessible style={styles.balance}>
        <Text variant="label" color="onHero">
          {t('money.wallet.balance')}
        </Text>
        <Text variant="display" color="onHero">
          {formatRupees(wallet.balancePaise)}
        </Text>
        {hasEarnings && (
          <Text color="onHero">
            {t('money.wallet.withdrawable', { amount: formatRupees(wallet.withdrawablePaise) })}
          </Text>
        )}
      </Column>
      <View style={styles.strip}>
        <StripAction
          icon={Plus}
          label={t('money.wallet.topUp')}
          onPress={() => navigation.navigate('TopUp')}
        />
        {(canEarn || hasEarnings) && (
          <StripAction
            icon={ArrowUpRight}
            label={t('money.wallet.withdraw')}
            onPress={() => navigation.navigate('Withdraw')}
          />
        )}
      </View>
    </Card>
  );
}

interface StripActionProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
}

function StripAction({ icon, label, onPress }: StripActionProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} style={styles.stripAction}>
      <Icon icon={icon} color="onHero" />
      <Text variant="row" color="onHero" style={styles.stripLabel}>
        {label}
      </Text>
    </Touchable>
  );
}
