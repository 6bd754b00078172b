import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText/AppText';
import { Card } from '../../components/Card/Card';
import { SectionHeader } from '../../components/SectionHeader/SectionHeader';
import type { CurrencyTotal } from '../../domain/totals';
import { useFormatters } from '../../i18n/useFormatters';
import { useAppSelector } from '../../store/hooks';
import {
  selectUnpricedCount,
  selectYearlyCost,
} from '../../store/selectors/dashboard';
import { AmountRow } from './AmountRow';
import { useStyles } from './styles';

interface CostsSectionProps {
  total: CurrencyTotal;
  /** For a header that is too narrow to say what the yearly cost counts. */
  hasYearlyCost?: boolean;
}

export function CostsSection({ total, hasYearlyCost }: CostsSectionProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const yearlyCost = useAppSelector(state => selectYearlyCost(state, total));
  const unpricedCount = useAppSelector(selectUnpricedCount);
  const { currency, oneTime, subscriptions } = total;

  return (
    <>
      <SectionHeader title={t('dashboard.costs.title')} caption={currency} />
      <Card hasSeparators>
        <AmountRow
          name={t('dashboard.costs.oneTime')}
          caption={t('dashboard.costs.licenseCount', {
            count: oneTime.licenseCount,
          })}
          amount={formatMoney(oneTime.amount, currency)}
        />
        <AmountRow
          name={t('dashboard.costs.subscriptions')}
          caption={t(
            subscriptions.licenseCount > 0
              ? 'dashboard.costs.subscriptionsBasis'
              : 'dashboard.costs.licenseCount',
            { count: subscriptions.licenseCount },
          )}
          amount={formatMoney(subscriptions.amount, currency)}
        />
      </Card>
      {hasYearlyCost && subscriptions.licenseCount > 0 && (
        <Card hasSeparators>
          <AmountRow
            name={t('dashboard.costs.yearly')}
            caption={t('dashboard.costs.yearlyBasis', {
              count: yearlyCost.licenseCount,
            })}
            amount={formatMoney(yearlyCost.amount, currency)}
          />
        </Card>
      )}
      {unpricedCount > 0 && (
        <AppText variant="caption" tone="secondary" style={styles.footnote}>
          {t('dashboard.costs.unpriced', { count: unpricedCount })}
        </AppText>
      )}
    </>
  );
}
