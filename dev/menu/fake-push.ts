import type { AppNotification } from '@humraah/contract';
import { serverNow } from '@humraah/frontend/src/clock/server-clock';
import { device } from '@humraah/frontend/src/device/current';
import type { PushGateway } from '@humraah/frontend/src/device/device';

import { createChannel } from './channel';

const messages = createChannel<AppNotification>();

export const fakePush: PushGateway = {
  register: async () => `fake-push-${device().randomId()}`,
  onMessage: messages.subscribe,
};

export function sendTestPush(): void {
  const now = serverNow().toISOString();
  messages.emit({
    id: device().randomId(),
    kind: 'ride_alert',
    values: { place: 'Mysuru', at: now },
    trip: null,
    createdAt: now,
    readAt: null,
  });
}
