import { useTranslation } from 'react-i18next';
import { countDaysBetween } from '../../domain/calendarDate';
import type { License } from '../../domain/license';
import { getCurrentExpiryDate } from '../../domain/renewal';
import { getExpiryState, getUpdatesState } from '../../domain/status';
import { useFormatters } from '../../i18n/useFormatters';
import { useAppSelector } from '../../store/hooks';
import { selectStatusThresholds } from '../../store/selectors/session';

/** Returns the date that the list is sorted by, or else a near deadline. */
export function useDateHint(license: License): string | null {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const thresholds = useAppSelector(selectStatusThresholds);
  const sortOrder = useAppSelector(state => state.settings.sortOrder);
  const expiryDate = getCurrentExpiryDate(license, thresholds.today);

  if (sortOrder !== 'name') {
    const date = sortOrder === 'expiry' ? expiryDate : license.purchaseDate;
    return date && formatDate(date);
  }
  if (expiryDate && getExpiryState(license, thresholds) === 'expiring') {
    const count = countDaysBetween(thresholds.today, expiryDate);
    return count === 0 ? t('common.today') : t('list.dayCount', { count });
  }
  return getUpdatesState(license, thresholds) === 'expiring'
    ? t('list.scopes.updatesEnding')
    : null;
}
