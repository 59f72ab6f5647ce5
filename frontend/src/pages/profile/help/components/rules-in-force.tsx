import { formatRupees, vehicleClassSchema, type Rules } from '@humraah/contract';
import type { ReactElement } from 'react';

import { CarFromSide, MenuGroup, MenuRow, Text } from '@/components';
import { t } from '@/i18n';
import { formatDuration } from '@/i18n/format';
import { useStyles } from '../help.style';

export function RulesInForce({ rules }: { rules: Rules }): ReactElement {
  const { fares, taxi, carpool, wallet } = rules;
  return (
    <>
      <MenuGroup title={t('profile.help.fares')}>
        {vehicleClassSchema.options.map((vehicleClass) => {
          const { basePaise, perKmPaise, perMinPaise } = fares[vehicleClass];
          const base = t('profile.help.base', { amount: formatRupees(basePaise) });
          return (
            <MenuRow
              key={vehicleClass}
              leading={<CarFromSide vehicleClass={vehicleClass} width={64} />}
              label={`${t(`common.vehicleClass.${vehicleClass}`)} · ${base}`}
              caption={t('profile.help.rates', {
                perKm: formatRupees(perKmPaise),
                perMin: formatRupees(perMinPaise),
              })}
            />
          );
        })}
        <Rule text={t('profile.help.metered', { percent: taxi.fareNotePercent })} />
      </MenuGroup>

      <MenuGroup title={t('profile.help.cancelling')}>
        <Rule
          text={t('profile.help.cancelTaxi', {
            free: formatDuration(taxi.freeCancelS),
            fee: formatRupees(taxi.cancelFeePaise),
          })}
        />
        <Rule text={t('profile.help.noShow', { wait: formatDuration(taxi.noShowWaitS) })} />
        <Rule text={t('profile.help.cancelSeat')} />
      </MenuGroup>

      <MenuGroup title={t('profile.help.hosting')}>
        <Rule
          text={t('profile.help.seatPrice', {
            min: formatRupees(carpool.minPricePerKmPaise),
            max: formatRupees(carpool.maxPricePerKmPaise),
            percent: carpool.commissionPercent,
          })}
        />
        <Rule
          text={t('profile.help.wallet', {
            min: formatRupees(wallet.minTopUpPaise),
            max: formatRupees(wallet.maxTopUpPaise),
            cap: formatRupees(wallet.capPaise),
          })}
        />
        <Rule text={t('profile.help.withdraw', { min: formatRupees(wallet.minPayoutPaise) })} />
      </MenuGroup>
    </>
  );
}

function Rule({ text }: { text: string }): ReactElement {
  return <Text style={useStyles().rule}>{text}</Text>;
}
