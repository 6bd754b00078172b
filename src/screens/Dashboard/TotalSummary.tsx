import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { Pill } from '../../components/Pill/Pill';
import type { Currency } from '../../domain/money';
import type { CurrencyTotal } from '../../domain/totals';
import { useFormatters } from '../../i18n/useFormatters';
import { HeaderFigures } from './HeaderFigures';
import { useStyles } from './styles';

interface TotalSummaryProps {
  totals: CurrencyTotal[];
  /** Undefined when no license has a price. */
  selectedTotal: CurrencyTotal | undefined;
  hasTwoColumns: boolean;
  onSelectCurrency: (currency: Currency) => void;
}

export function TotalSummary({
  totals,
  selectedTotal,
  hasTwoColumns,
  onSelectCurrency,
}: TotalSummaryProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();

  if (!selectedTotal) {
    return (
      <View>
        <AppText variant="heading">{t('dashboard.total.noPrices')}</AppText>
        <AppText tone="gradientSecondary">
          {t('dashboard.total.noPricesHint')}
        </AppText>
      </View>
    );
  }

  return (
    <>
      <HeaderFigures total={selectedTotal} hasTwoColumns={hasTwoColumns} />
      {totals.length > 1 && (
        <View style={styles.currencies}>
          {totals.map(total => (
            <Pill
              key={total.currency}
              label={t('dashboard.total.currencyAmount', {
                currency: total.currency,
                amount: formatAmount(total.amount, total.currency),
              })}
              variant="onGradient"
              isSelected={total === selectedTotal}
              onPress={() => onSelectCurrency(total.currency)}
            />
          ))}
        </View>
      )}
    </>
  );
}
