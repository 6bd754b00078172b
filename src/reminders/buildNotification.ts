import { uniq } from 'es-toolkit/array';
import { getDeadlineEvent, type Deadline } from '../domain/deadline';
import type { ReminderGroup } from '../domain/reminderPlan';
import { getFormatters } from '../i18n/formatters';
import { getI18n } from '../i18n/getI18n';
import type { ReminderNotification } from '../services/Reminders';

const MAX_LISTED_DEADLINE_COUNT = 3;

export interface NotificationOptions {
  locale: string;
  /** While true, no text names a license. */
  lockEnabled: boolean;
}

export function getNotificationId({ fireDate }: ReminderGroup): string {
  return `reminder-${fireDate}`;
}

function describeDeadline(
  deadline: Deadline,
  { locale, lockEnabled }: NotificationOptions,
): string {
  const { t } = getI18n(locale);
  const event = getDeadlineEvent(deadline);
  const date = getFormatters(locale).formatDate(deadline.date);
  return lockEnabled
    ? t(`reminders.unnamed.${event}`, { date })
    : t(`reminders.named.${event}`, { date, name: deadline.license.name });
}

/** The text holds absolute dates, so it stays the same until the data changes. */
export function buildNotification(
  group: ReminderGroup,
  options: NotificationOptions,
): ReminderNotification {
  const { t } = getI18n(options.locale);
  const { deadlines } = group;
  const [firstDeadline] = deadlines;
  const licenseIds = uniq(deadlines.map(({ license }) => license.id));

  const lines = deadlines
    .slice(0, MAX_LISTED_DEADLINE_COUNT)
    .map(deadline => describeDeadline(deadline, options));
  const unlistedCount = deadlines.length - lines.length;
  if (unlistedCount > 0) {
    lines.push(t('reminders.moreDates', { count: unlistedCount }));
  }
  if (group.isLastBeforeLimit) {
    lines.push(t('reminders.openToContinue'));
  }

  return {
    id: getNotificationId(group),
    fireAt: group.fireAt,
    title:
      firstDeadline && licenseIds.length === 1
        ? t(`reminders.titles.${getDeadlineEvent(firstDeadline)}`)
        : t('reminders.titles.shared', { count: licenseIds.length }),
    body: lines.join('\n'),
    licenseIds,
  };
}
