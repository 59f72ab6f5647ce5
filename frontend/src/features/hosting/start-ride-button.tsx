import type { CarpoolRide } from '@humraah/contract';
import { addSeconds } from 'date-fns/addSeconds';
import Play from 'lucide-react-native/icons/play';
import { useState, type ComponentProps, type ReactElement } from 'react';

import { api } from '@/api/api';
import { useRules } from '@/api/config';
import { useIsOnline } from '@/api/connection';
import { useAction } from '@/api/use-action';
import { Button, ConfirmDialog, Notice, Text } from '@/components';
import { usePrepareToDrive } from '@/features/tracking';
import { useNow } from '@/hooks/use-now';
import { t } from '@/i18n';
import { formatDuration } from '@/i18n/format';

const CLOCK_TICK_MS = 10_000;

export interface RideButtonProps extends Pick<
  ComponentProps<typeof Button>,
  'variant' | 'size' | 'grow' | 'style'
> {
  ride: CarpoolRide;
  onDone?: (ride: CarpoolRide) => void;
}

function useCanStart({ departAt }: CarpoolRide): boolean {
  const { startOpensS } = useRules().carpool;
  return addSeconds(useNow(CLOCK_TICK_MS), startOpensS) >= new Date(departAt);
}

export function StartRideButton({ ride, onDone, ...button }: RideButtonProps): ReactElement {
  const isOnline = useIsOnline();
  const canStart = useCanStart(ride);
  const { prepare, sheet } = usePrepareToDrive();
  const [isAsking, setIsAsking] = useState(false);
  const start = useAction(async () => ((await prepare()) ? api.startRide({ id: ride.id }) : null), {
    onSuccess: (started) => started && onDone?.(started),
  });
  const openRequests = ride.hosting?.openRequests ?? 0;

  return (
    <>
      <Button
        {...button}
        icon={Play}
        label={t('hosting.start.open')}
        disabled={!isOnline || !canStart}
        loading={start.isPending}
        onPress={() => setIsAsking(true)}
      />
      <ConfirmDialog
        visible={isAsking}
        icon={Play}
        title={t('hosting.start.title')}
        message={t('hosting.start.body')}
        confirmLabel={t('hosting.start.confirm')}
        cancelLabel={t('common.notNow')}
        onConfirm={() => {
          setIsAsking(false);
          start.mutate();
        }}
        onCancel={() => setIsAsking(false)}
      >
        {openRequests > 0 && (
          <Notice tone="warning" message={t('hosting.start.rejects', { count: openRequests })} />
        )}
      </ConfirmDialog>
      {sheet}
    </>
  );
}

/** Says why Start cannot be tapped yet. */
export function StartHint({ ride }: { ride: CarpoolRide }): ReactElement | null {
  const { startOpensS } = useRules().carpool;
  if (useCanStart(ride)) return null;
  return (
    <Text variant="caption" align="center">
      {t('hosting.start.opens', { duration: formatDuration(startOpensS) })}
    </Text>
  );
}
