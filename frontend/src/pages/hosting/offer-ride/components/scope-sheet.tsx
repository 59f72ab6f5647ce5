import { useState, type ReactElement } from 'react';

import { Button, Sheet } from '@/components';
import { SeriesScopeChoice, type SeriesScope } from '@/features/hosting/series-scope';
import { t } from '@/i18n';
import type { ScopeQuestion } from '../use-ride-form';

export function ScopeSheet({ followingCount, onAnswer, onClose }: ScopeQuestion): ReactElement {
  const [scope, setScope] = useState<SeriesScope>('one');
  return (
    <Sheet visible title={t('series.edit.title')} onClose={onClose}>
      <SeriesScopeChoice
        value={scope}
        followingCount={followingCount}
        followingCaption={t('series.edit.hint')}
        onChange={setScope}
      />
      <Button label={t('common.save')} onPress={() => onAnswer(scope)} />
    </Sheet>
  );
}
