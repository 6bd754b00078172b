import { faCalendarCheck } from '@fortawesome/free-solid-svg-icons/faCalendarCheck';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card/Card';
import { DateTile } from '../../components/DateTile/DateTile';
import { IconTile } from '../../components/IconTile/IconTile';
import { SectionHeader } from '../../components/SectionHeader/SectionHeader';
import { getDeadlineEvent, type Deadline } from '../../domain/deadline';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatters } from '../../i18n/useFormatters';
import { useAppSelector } from '../../store/hooks';
import { selectUpcomingDeadlines } from '../../store/selectors/dashboard';
import { AmountRow } from './AmountRow';

export function UpcomingSection() {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatters();
  const { pushRoute } = useAppNavigation();
  const deadlines = useAppSelector(selectUpcomingDeadlines);

  /** Only a subscription's price says what its renewal will cost. */
  function formatRenewalPrice({ kind, license }: Deadline) {
    const { licenseType, price, currency } = license;
    return kind === 'expiry' &&
      licenseType === 'subscription' &&
      price &&
      currency
      ? formatMoney(price, currency)
      : undefined;
  }

  return (
    <>
      <SectionHeader title={t('dashboard.upcoming.title')} />
      <Card hasSeparators>
        {deadlines.map(deadline => {
          const { license, kind, date } = deadline;
          return (
            <AmountRow
              key={`${license.id} ${kind}`}
              leading={<DateTile date={date} />}
              name={license.name}
              caption={t(`dashboard.upcoming.${getDeadlineEvent(deadline)}`, {
                date: formatDate(date),
              })}
              amount={formatRenewalPrice(deadline)}
              onPress={() => pushRoute('Detail', { licenseId: license.id })}
            />
          );
        })}
        {deadlines.length === 0 && (
          <AmountRow
            leading={
              <IconTile icon={faCalendarCheck} tone="success" size={46} />
            }
            name={t('dashboard.upcoming.empty')}
            caption={t('dashboard.upcoming.emptyHint')}
          />
        )}
      </Card>
    </>
  );
}
