import type { Clock } from '../../src/services/Clock';
import type {
  PermissionStatus,
  ReminderNotification,
  Reminders,
} from '../../src/services/Reminders';

export interface FakeReminders extends Reminders {
  /** Pending and delivered notifications, in the order of scheduling. */
  notifications: ReminderNotification[];
  permissionStatus: PermissionStatus;
  /** How the user answers the permission prompt. */
  promptResult: 'granted' | 'denied';
  promptCount: number;
  pressReminder(licenseIds: string[]): void;
}

export function createFakeReminders(clock: Clock): FakeReminders {
  let pressListener: ((licenseIds: string[]) => void) | undefined;
  let undeliveredPress: string[] | undefined;

  const reminders: FakeReminders = {
    notifications: [],
    permissionStatus: 'notDetermined',
    promptResult: 'granted',
    promptCount: 0,
    async scheduleReminder(notification) {
      if (notification.fireAt <= clock.getTimeMs()) {
        throw new Error(`fireAt ${notification.fireAt} is not in the future`);
      }
      await reminders.cancelReminder(notification.id);
      reminders.notifications.push(notification);
    },
    async cancelReminder(id) {
      reminders.notifications = reminders.notifications.filter(
        notification => notification.id !== id,
      );
    },
    listPendingReminders: async () =>
      reminders.notifications.filter(
        ({ fireAt }) => fireAt > clock.getTimeMs(),
      ),
    async clearDeliveredReminders() {
      reminders.notifications = await reminders.listPendingReminders();
    },
    getPermissionStatus: async () => reminders.permissionStatus,
    async requestPermission() {
      if (reminders.permissionStatus === 'notDetermined') {
        reminders.promptCount += 1;
        reminders.permissionStatus = reminders.promptResult;
      }
      return reminders.permissionStatus;
    },
    subscribeToPress(listener) {
      pressListener = listener;
      if (undeliveredPress) {
        reminders.pressReminder(undeliveredPress);
      }
      return () => (pressListener = undefined);
    },
    pressReminder(licenseIds) {
      undeliveredPress = pressListener ? undefined : licenseIds;
      pressListener?.(licenseIds);
    },
  };
  return reminders;
}
