import Venus from 'lucide-react-native/icons/venus';
import type { ReactElement } from 'react';

import { SwitchRow } from '@/components';
import { t } from '@/i18n';
import type { QuoteState } from '../use-quote';

export function WomanDriverSwitch({ page }: { page: QuoteState }): ReactElement | null {
  const { womanDriver, guest } = page.draft;
  // A draft that was copied from an old trip can have it on for someone who has removed her record.
  if (!page.canAskForWoman && !womanDriver) return null;
  return (
    <SwitchRow
      icon={Venus}
      tone="dropOff"
      label={t('companions.women.driver')}
      caption={t('companions.women.driverTerms')}
      value={womanDriver}
      disabled={guest !== null}
      onChange={(isOn) => page.editDraft({ womanDriver: isOn })}
    />
  );
}
