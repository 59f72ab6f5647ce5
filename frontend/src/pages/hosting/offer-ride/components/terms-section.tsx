import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';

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
    </Card>
  );
}
