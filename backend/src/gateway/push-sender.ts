import type { AppNotification } from '@humraah/contract';

/** The server's half of push. The app's `PushGateway` hands out the token and gets the message. */
export interface PushSender {
  send(token: string, notification: AppNotification): Promise<void>;
}
