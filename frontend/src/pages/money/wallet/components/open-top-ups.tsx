import { formatRupees, type UpiTopUp } from '@humraah/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Column, MenuGroup, MenuRow, SectionTitle, Tag } from '@/components';
import { METHOD_ICONS } from '@/features/money/methods';
import { t } from '@/i18n';
import type { Tone } from '@/theme';

const TONES: Record<UpiTopUp['status'], Tone> = {
  started: 'neutral',
  pending: 'warning',
  rejected: 'danger',
};

/** Lists the UPI top-ups that have not reached the balance. */
export function OpenTopUps({ topUps }: { topUps: UpiTopUp[] }): ReactElement | null {
  const navigation = useNavigation();
  if (topUps.length === 0) return null;

  return (
    <Column gap="sm">
      <SectionTitle title={t('upiTopUp.list')} />
      <MenuGroup>
        {topUps.map((topUp) => (
          <MenuRow
            key={[topUp.code, topUp.reference, topUp.amountPaise].join()}
            icon={METHOD_ICONS.upi}
            tone={TONES[topUp.status]}
            label={formatRupees(topUp.amountPaise)}
            caption={t(`upiTopUp.${topUp.status}.next`)}
            trailing={
              <Tag status tone={TONES[topUp.status]} label={t(`upiTopUp.${topUp.status}.tag`)} />
            }
            onPress={() => navigation.navigate('UpiTopUp', { topUp })}
          />
        ))}
      </MenuGroup>
    </Column>
  );
}
