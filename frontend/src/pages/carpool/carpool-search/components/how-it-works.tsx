import Route from 'lucide-react-native/icons/route';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';

import { MenuGroup, MenuRow } from '@/components';
import { t } from '@/i18n';

export function HowItWorks(): ReactElement {
  return (
    <MenuGroup title={t('carpool.how.title')}>
      <MenuRow icon={Route} label={t('carpool.how.find')} caption={t('carpool.how.findHint')} />
      <MenuRow
        icon={ShieldCheck}
        label={t('carpool.how.trust')}
        caption={t('carpool.how.trustHint')}
      />
      <MenuRow icon={Undo2} label={t('carpool.how.cancel')} caption={t('carpool.how.cancelHint')} />
    </MenuGroup>
  );
}
