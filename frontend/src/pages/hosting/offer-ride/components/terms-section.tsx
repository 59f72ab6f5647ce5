import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Venus from 'lucide-react-native/icons/venus';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { Controller, useController } from 'react-hook-form';

import { useIsWoman } from '@/api/me';
import { Card, Divider, SectionTitle, SwitchRow } from '@/components';
import { t } from '@/i18n';
import type { RideControl } from '../use-ride-form';

export function TermsSection({ control }: { control: RideControl }): ReactElement {
  return (
    <Card>
      <SectionTitle title={t('hosting.terms.title')} />
      <Controller
        control={control}
        name="instantBook"
        render={({ field: { value, onChange } }) => (
          <SwitchRow
            icon={Zap}
            tone="warning"
            label={t('hosting.terms.instant')}
            caption={t(value ? 'hosting.terms.instantOn' : 'hosting.terms.instantOff')}
            value={value}
            onChange={onChange}
          />
        )}
      />
      <Divider />
      <Controller
        control={control}
        name="verifiedOnly"
        render={({ field: { value, onChange } }) => (
          <SwitchRow
            icon={ShieldCheck}
            tone="brand"
            label={t('hosting.terms.verifiedOnly')}
            caption={t('hosting.terms.verifiedOnlyHint')}
            value={value}
            onChange={onChange}
          />
        )}
      />
      <WomenOnlySwitch control={control} />
    </Card>
  );
}

function WomenOnlySwitch({ control }: { control: RideControl }): ReactElement | null {
  const { value = false, onChange } = useController({ control, name: 'womenOnly' }).field;
  if (!useIsWoman() && !value) return null;
  return (
    <>
      <Divider />
      <SwitchRow
        icon={Venus}
        tone="dropOff"
        label={t('companions.women.only')}
        caption={t('companions.women.onlyHint')}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
