import type { Permission } from './permission';

export interface LocalNotification {
  /** Scheduling an `id` again replaces the pending notification with that `id`. */
  id: string;
  title: string;
  body: string;
  /** The translated name under which Android's settings list this kind of notification. */
  channelName: string;
  triggerAtMs: number;
}

/** Local notifications. They are shown only while the app is in the background. */
export interface NotificationService {
  permission: Permission;
  /** Whether the system delays notifications until the user allows exact alarms in its settings. */
  isExactTimingOptIn: boolean;
  /** Does nothing without permission. */
  schedule(notification: LocalNotification): Promise<void>;
  /** Cancels the pending notification with `id`, and removes it if it is already shown. */
  cancel(id: string): Promise<void>;
}
