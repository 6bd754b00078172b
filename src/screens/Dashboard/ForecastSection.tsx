import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { BarChart } from '../../components/BarChart/BarChart';
import { Card } from '../../components/Card/Card';
import { SectionHeader } from '../../components/SectionHeader/SectionHeader';
import type { CurrencyTotal } from '../../domain/totals';
import { useFormatters } from '../../i18n/useFormatters';
import { useAppSelector } from '../../store/hooks';
import { selectRenewalForecast } from '../../store/selectors/dashboard';
import { DisclosureButton } from './DisclosureButton';
import { LegendRow } from './LegendRow';
import { useStyles } from './styles';

interface ForecastSectionProps {
  total: CurrencyTotal;
}

export function ForecastSection({ total }: ForecastSectionProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatDate, formatMoney, formatNumber } = useFormatters();
  const [isExpanded, setIsExpanded] = useState(false);
  const forecast = useAppSelector(state => selectRenewalForecast(state, total));
  const { currency } = total;
  const bars = forecast.months.map(({ month, amount }) => ({
    key: month,
    value: Number(amount),
    axisLabel: formatDate(month, 'narrowMonth'),
    name: formatDate(month, 'monthAndYear'),
    amount: formatMoney(amount, currency),
  }));
  const values = bars
    .map(({ name, amount }) =>
      t('dashboard.chartValue', { name, value: amount }),
    )
    .join(' ');

  return (
    <>
      <SectionHeader title={t('dashboard.forecast.title')} caption={currency} />
      {bars.some(bar => bar.value > 0) ? (
        <Card>
          <View accessible>
            <AppText variant="heading" role="none">
              {formatMoney(forecast.amount, currency)}
            </AppText>
            <AppText variant="caption" tone="secondary">
              {t('dashboard.forecast.basis', { month: bars.at(-1)?.name })}
            </AppText>
          </View>
          <BarChart
            bars={bars}
            label={t('dashboard.forecast.chartLabel', { values })}
            formatValue={formatNumber}
          />
          {isExpanded && (
            <View style={styles.table}>
              {bars.map(({ key, name, amount }) => (
                <LegendRow key={key} name={name} amount={amount} />
              ))}
            </View>
          )}
          <DisclosureButton
            label={t(
              isExpanded
                ? 'dashboard.forecast.hideAmounts'
                : 'dashboard.forecast.showAmounts',
            )}
            isExpanded={isExpanded}
            onChange={setIsExpanded}
          />
        </Card>
      ) : (
        <Card>
          <AppText tone="secondary">
            {t('dashboard.forecast.empty', { currency })}
          </AppText>
        </Card>
      )}
      {forecast.undatedCount > 0 && (
        <AppText variant="caption" tone="secondary" style={styles.footnote}>
          {t('dashboard.forecast.undated', { count: forecast.undatedCount })}
        </AppText>
      )}
    </>
  );
}
