import type { AppNotification, NotificationText } from '@humraah/contract';

/** The title and body are in the language of the phone that gets the push. A tap opens `url`. */
export type PushMessage = AppNotification & NotificationText & { url: string };

/** The server's half of push. The app's `PushGateway` hands out the token and gets the message. */
export interface PushSender {
  /**
   * Sends `title` and `body` as a visible alert, with the whole message as its data. The app shows
   * its own copy under the message's `id`, so give that as the alert's tag or collapse id.
   */
  send(token: string, message: PushMessage): Promise<void>;
}
