import { isEqual } from 'es-toolkit/predicate';
import type { CalendarDate } from './calendarDate';
import type { License } from './license';
import { advanceExpiry, countPeriodsUntil, isAutoRenewing } from './renewal';

export interface LicenseEdit {
  /** The stored license when the editor opened, or a blank one. */
  baseline: License;
  edited: License;
}

export function listChangedFields(
  before: License,
  after: License,
): (keyof License)[] {
  const fields = Object.keys(after) as (keyof License)[];
  return fields.filter(field => !isEqual(before[field], after[field]));
}

/**
 * Applies only the fields that the user changed onto `current`, which may have
 * changed since the editor opened. `isConflict` is true when that overwrites
 * such a change.
 */
export function applyLicenseEdit(
  current: License,
  { baseline, edited }: LicenseEdit,
  today: CalendarDate,
): { license: License; isConflict: boolean } {
  const changedFields = listChangedFields(baseline, edited);
  const license: License = {
    ...current,
    ...Object.fromEntries(changedFields.map(field => [field, edited[field]])),
  };

  const hasNewSchedule =
    !isAutoRenewing(license) || changedFields.includes('billingPeriod');
  if (changedFields.includes('expiryDate')) {
    license.renewalAnchorDay = null;
  } else if (isAutoRenewing(current) && hasNewSchedule) {
    // The derived date depends on the old schedule, so it is stored now.
    const periodCount = countPeriodsUntil(current, today);
    Object.assign(license, advanceExpiry(current, periodCount));
  }

  const isConflict = changedFields.some(
    field =>
      !isEqual(current[field], baseline[field]) &&
      !isEqual(current[field], edited[field]),
  );
  return { license, isConflict };
}
