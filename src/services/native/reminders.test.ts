import { DeviceEventEmitter } from 'react-native';
import { nativeNotifee } from '../../../test/native/nativeModuleMocks';
import { createReminders } from './reminders';

const FOREGROUND_EVENT = 'app.notifee.notification-event';
const BACKGROUND_EVENT = 'app.notifee.notification-event-background';
const PRESS = 1;
const DELIVERED = 3;

const reminder = {
  id: 'reminder-1',
  fireAt: Date.UTC(2100, 0, 1, 9),
  title: 'Renewal',
  body: 'Two licenses renew soon.',
  licenseIds: ['a', 'b'],
};

function emitNotifeeEvent(eventName: string, type: number) {
  const notification = { data: { licenseIds: '["a"]' } };
  DeviceEventEmitter.emit(eventName, { type, detail: { notification } });
}

test('lists a scheduled reminder unchanged', async () => {
  const reminders = createReminders();
  nativeNotifee.createTriggerNotification.mockResolvedValue(null);
  await reminders.scheduleReminder(reminder);
  const [notification, trigger] =
    nativeNotifee.createTriggerNotification.mock.lastCall;
  nativeNotifee.getTriggerNotifications.mockResolvedValue([
    { notification, trigger },
  ]);

  expect(await reminders.listPendingReminders()).toEqual([reminder]);
});

test('rejects a reminder in the past', async () => {
  await expect(
    createReminders().scheduleReminder({ ...reminder, fireAt: 1000 }),
  ).rejects.toThrow('future');
});

test('cancels a reminder whether pending or delivered', async () => {
  await createReminders().cancelReminder('reminder-1');

  expect(nativeNotifee.cancelNotification).toHaveBeenCalledWith('reminder-1');
});

test('clears the delivered reminders', async () => {
  await createReminders().clearDeliveredReminders();

  expect(nativeNotifee.cancelDisplayedNotifications).toHaveBeenCalled();
});

test.each([
  [-1, 'notDetermined'],
  [0, 'denied'],
  [1, 'granted'],
  [2, 'granted'],
])(
  'maps the authorization status %i to %s',
  async (authorizationStatus, expected) => {
    nativeNotifee.getNotificationSettings.mockResolvedValue({
      authorizationStatus,
    });

    expect(await createReminders().getPermissionStatus()).toBe(expected);
  },
);

test('resolves a permission request to the answer', async () => {
  nativeNotifee.requestPermission.mockResolvedValue({ authorizationStatus: 0 });

  expect(await createReminders().requestPermission()).toBe('denied');
});

test.each([FOREGROUND_EVENT, BACKGROUND_EVENT])(
  'delivers a press from %s',
  eventName => {
    const listener = jest.fn();
    createReminders().subscribeToPress(listener);

    emitNotifeeEvent(eventName, PRESS);

    expect(listener.mock.calls).toEqual([[['a']]]);
  },
);

test('delivers an earlier press to the first subscriber only', () => {
  const reminders = createReminders();
  const listener = jest.fn();
  emitNotifeeEvent(FOREGROUND_EVENT, PRESS);

  reminders.subscribeToPress(listener)();
  reminders.subscribeToPress(listener);

  expect(listener.mock.calls).toEqual([[['a']]]);
});

test('ignores the delivery of a notification', () => {
  const listener = jest.fn();
  createReminders().subscribeToPress(listener);

  emitNotifeeEvent(FOREGROUND_EVENT, DELIVERED);

  expect(listener).not.toHaveBeenCalled();
});
