import notifee, {
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import type { PermissionStatus, Reminders } from '../Reminders';

function toPermissionStatus(settings: NotificationSettings): PermissionStatus {
  switch (settings.authorizationStatus) {
    case AuthorizationStatus.NOT_DETERMINED:
      return 'notDetermined';
    case AuthorizationStatus.DENIED:
      return 'denied';
    default:
      return 'granted';
  }
}

function readLicenseIds(notification: Notification | undefined): string[] {
  const json = notification?.data?.licenseIds;
  return typeof json === 'string' ? JSON.parse(json) : [];
}

/** Call at startup: a press that launched the app arrives as an event. */
export function createReminders(): Reminders {
  const pressListeners = new Set<(licenseIds: string[]) => void>();
  let undeliveredLicenseIds: string[] | null = null;

  async function handleEvent({ type, detail }: Event) {
    if (type !== EventType.PRESS) {
      return;
    }
    const licenseIds = readLicenseIds(detail.notification);
    undeliveredLicenseIds = pressListeners.size === 0 ? licenseIds : null;
    pressListeners.forEach(listener => listener(licenseIds));
  }

  // notifee chooses the handler by the app's state one second after the press.
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    async scheduleReminder({ id, fireAt, title, body, licenseIds }) {
      await notifee.createTriggerNotification(
        {
          id,
          title,
          body,
          data: { licenseIds: JSON.stringify(licenseIds) },
          ios: { sound: 'default' },
        },
        { type: TriggerType.TIMESTAMP, timestamp: fireAt },
      );
    },

    cancelReminder: id => notifee.cancelNotification(id),

    async listPendingReminders() {
      const requests = await notifee.getTriggerNotifications();
      return requests.flatMap(({ notification, trigger }) =>
        notification.id && trigger.type === TriggerType.TIMESTAMP
          ? {
              id: notification.id,
              fireAt: trigger.timestamp,
              title: notification.title ?? '',
              body: notification.body ?? '',
              licenseIds: readLicenseIds(notification),
            }
          : [],
      );
    },

    clearDeliveredReminders: () => notifee.cancelDisplayedNotifications(),

    getPermissionStatus: async () =>
      toPermissionStatus(await notifee.getNotificationSettings()),

    requestPermission: async () =>
      toPermissionStatus(
        await notifee.requestPermission({ badge: false, carPlay: false }),
      ),

    subscribeToPress(listener) {
      pressListeners.add(listener);
      if (undeliveredLicenseIds) {
        const licenseIds = undeliveredLicenseIds;
        undeliveredLicenseIds = null;
        listener(licenseIds);
      }
      return () => pressListeners.delete(listener);
    },
  };
}
