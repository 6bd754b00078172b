export type PermissionStatus = 'notDetermined' | 'granted' | 'denied';

export interface ReminderNotification {
  /** Scheduling an id again replaces the pending notification. */
  id: string;
  /** Epoch milliseconds. Must be in the future. */
  fireAt: number;
  title: string;
  body: string;
  licenseIds: string[];
}

export interface Reminders {
  scheduleReminder(notification: ReminderNotification): Promise<void>;
  /** Removes the notification, whether pending or already delivered. */
  cancelReminder(id: string): Promise<void>;
  /** Resolves to the notifications that have not fired yet. */
  listPendingReminders(): Promise<ReminderNotification[]>;
  /** Removes every delivered notification from Notification Center. */
  clearDeliveredReminders(): Promise<void>;
  getPermissionStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** A press that precedes the subscription is delivered on subscribing. */
  subscribeToPress(listener: (licenseIds: string[]) => void): () => void;
}
