import type { PermissionStatus, Unsubscribe } from './common';

/** Android users can silence each of these by itself. */
export type NotificationChannel = 'offers' | 'trips' | 'messages' | 'reminders';

export interface LocalNotification {
  /** Showing or scheduling an id again replaces the earlier one. */
  id: string;
  channel: NotificationChannel;
  title: string;
  body: string;
  /** A tap on the notification opens this `humraah://` link. */
  url?: string;
}

export interface NotificationTap {
  id: string;
  url: string | null;
}

export interface DeviceNotifications {
  /** Call this at launch, before anything else here, and again when the language changes. */
  nameChannels(names: Record<NotificationChannel, string>): Promise<void>;
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Without permission, this and `schedule` do nothing. */
  show(notification: LocalNotification): Promise<void>;
  /** Takes a shown notification out of the tray. */
  dismiss(id: string): Promise<void>;
  dismissAll(): Promise<void>;
  /** Fires at `at` by the phone's clock, even with the app closed. A past time is ignored. */
  schedule(notification: LocalNotification, at: Date): Promise<void>;
  listScheduledIds(): Promise<string[]>;
  cancelScheduled(id: string): Promise<void>;
  /** A tap that started the app goes to the first listener, once. */
  onTap(listener: (tap: NotificationTap) => void): Unsubscribe;
}

/** This adapts a push vendor. A message is whatever the server sent, so parse it before use. */
export interface PushGateway {
  register(): Promise<string>;
  onMessage(listener: (message: unknown) => unknown): Unsubscribe;
}
