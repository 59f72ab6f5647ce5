import { formatRupees, istMoment, type Commute, type CommutePause } from '@humraah/contract';
import { useNavigation } from '@react-navigation/native';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';

import { api } from '@/api/api';
import { useRules } from '@/api/config';
import { useAction } from '@/api/use-action';
import { Notice } from '@/components';
import { t } from '@/i18n';
import { formatDate } from '@/i18n/format';
import { openWallet } from '@/router/open-wallet';

/** Shows whatever keeps the commute from being booked, each with the step that mends it. */
export function CommuteNotices({ commute }: { commute: Commute }): ReactElement {
  const navigation = useNavigation();
  const { minTopUpPaise } = useRules().wallet;
  const { id, pause, walletShortPaise } = commute;
  const obstacles = commute.legs.map(({ obstacle }) => obstacle);
  const topUpPaise = Math.max(Math.ceil(walletShortPaise / 100) * 100, minTopUpPaise);

  return (
    <>
      {pause && <PauseNotice commuteId={id} pause={pause} />}
      {(walletShortPaise > 0 || obstacles.includes('wallet_short')) && (
        <Notice
          tone="warning"
          icon={Wallet}
          message={t(
            walletShortPaise > 0 ? 'commutes.notice.shortSoon' : 'commutes.notice.shortLater',
            { amount: formatRupees(walletShortPaise) },
          )}
          action={{
            label: t('commutes.notice.topUp'),
            onPress: () =>
              navigation.navigate(
                'TopUp',
                walletShortPaise > 0 ? { amountPaise: topUpPaise } : undefined,
              ),
          }}
        />
      )}
      {obstacles.includes('card_failed') && (
        <Notice
          tone="danger"
          icon={CreditCard}
          message={t('commutes.notice.card')}
          action={{
            label: t('commutes.notice.changePayment'),
            onPress: () => navigation.navigate('CommuteForm', { commuteId: id }),
          }}
        />
      )}
      {obstacles.includes('dues') && (
        <Notice
          tone="danger"
          message={t('commutes.notice.dues')}
          action={{ label: t('money.payDues'), onPress: openWallet }}
        />
      )}
    </>
  );
}

function PauseNotice({
  commuteId,
  pause,
}: {
  commuteId: string;
  pause: CommutePause;
}): ReactElement {
  const resume = useAction(() => api.resumeCommute({ id: commuteId }));
  const from = formatDate(istMoment(pause.from));
  return (
    <Notice
      tone={pause.reason === 'holiday' ? 'info' : 'warning'}
      icon={CirclePause}
      title={
        pause.until
          ? t('commutes.pause.between', { from, until: formatDate(istMoment(pause.until)) })
          : t('commutes.pause.since', { from })
      }
      message={t(`commutes.pause.why.${pause.until ? 'dated' : pause.reason}`)}
      action={{
        label: t('commutes.pause.resume'),
        loading: resume.isPending,
        onPress: () => resume.mutate(),
      }}
    />
  );
}
