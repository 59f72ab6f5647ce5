import type { PublicUser } from '@humraah/contract';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import { useState, type ReactElement } from 'react';

import { api } from '@/api/api';
import { useRegulars } from '@/api/hosting';
import { useAction } from '@/api/use-action';
import { Button, EmptyState, IconButton, Sheet, Skeleton } from '@/components';
import { QueryView } from '@/features/server-data/query-view';
import { PersonRow } from '@/features/trips';
import { t } from '@/i18n';

/** Opens the list of the host's regulars. */
export function RegularsButton(): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={UserRoundCheck}
        label={t('series.regulars.title')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        visible={isOpen}
        title={t('series.regulars.title')}
        subtitle={t('series.regulars.about')}
        onClose={() => setIsOpen(false)}
      >
        <Regulars />
      </Sheet>
    </>
  );
}

function Regulars(): ReactElement {
  return (
    <QueryView query={useRegulars()} skeleton={<Skeleton height={48} />}>
      {(regulars) =>
        regulars.length > 0 ? (
          regulars.map((regular) => <Regular key={regular.id} regular={regular} />)
        ) : (
          <EmptyState
            icon={UserRoundCheck}
            title={t('series.regulars.emptyTitle')}
            message={t('series.regulars.emptyBody')}
          />
        )
      }
    </QueryView>
  );
}

function Regular({ regular }: { regular: PublicUser }): ReactElement {
  const remove = useAction(api.removeRegular);
  const button = (
    <Button
      size="small"
      variant="quietDanger"
      label={t('series.regulars.remove')}
      accessibilityLabel={t('series.regulars.removeNamed', { name: regular.name })}
      loading={remove.isPending}
      onPress={() => remove.mutate({ id: regular.id })}
    />
  );
  return <PersonRow user={regular} role="passenger" trailing={button} />;
}
