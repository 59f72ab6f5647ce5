import Venus from 'lucide-react-native/icons/venus';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { useIsWoman } from '@/api/me';
import { Card, SwitchRow } from '@/components';
import { t } from '@/i18n';
import type { CommuteControl } from '../use-commute-form';

export function WomenOnlySection({ control }: { control: CommuteControl }): ReactElement | null {
  const { value, onChange } = useController({ control, name: 'womenOnly' }).field;
  if (!useIsWoman() && !value) return null;
  return (
    <Card>
      <SwitchRow
        icon={Venus}
        tone="dropOff"
        label={t('companions.women.only')}
        caption={t('companions.women.commuteHint')}
        value={value}
        onChange={onChange}
      />
    </Card>
  );
}
