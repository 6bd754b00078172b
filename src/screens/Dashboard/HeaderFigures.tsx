import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import type { CurrencyTotal } from '../../domain/totals';
import { useFormatters } from '../../i18n/useFormatters';
import { useAppSelector } from '../../store/hooks';
import { selectYearlyCost } from '../../store/selectors/dashboard';
import { useStyles } from './styles';

interface FigureProps {
  label: string;
  amount: string;
  /** Says what `amount` counts. */
  basis: string;
}

function Figure({ label, amount, basis }: FigureProps) {
  return (
    <View accessible>
      <AppText variant="control" tone="gradientSecondary">
        {label}
      </AppText>
      <AppText variant="figure" numberOfLines={1} adjustsFontSizeToFit>
        {amount}
      </AppText>
      <AppText variant="caption" tone="gradientSecondary">
        {basis}
      </AppText>
    </View>
  );
}

interface HeaderFiguresProps {
  total: CurrencyTotal;
  hasTwoColumns: boolean;
}

/** The total and, if there are subscriptions, their yearly cost. */
export function HeaderFigures({ total, hasTwoColumns }: HeaderFiguresProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const yearlyCost = useAppSelector(state => selectYearlyCost(state, total));
  const { currency } = total;
  const yearlyAmount = formatMoney(yearlyCost.amount, currency);
  const totalFigure = (
    <Figure
      label={t('dashboard.total.label', { currency })}
      amount={formatMoney(total.amount, currency)}
      basis={t('dashboard.total.basis', { count: total.licenses.length })}
    />
  );

  if (yearlyCost.licenseCount === 0) {
    return totalFigure;
  }
  if (hasTwoColumns) {
    return (
      <View style={styles.columns}>
        <View style={styles.column}>{totalFigure}</View>
        <View style={styles.column}>
          <Figure
            label={t('dashboard.costs.yearly')}
            amount={yearlyAmount}
            basis={t('dashboard.costs.yearlyBasis', {
              count: yearlyCost.licenseCount,
            })}
          />
        </View>
      </View>
    );
  }
  return (
    <View>
      {totalFigure}
      <View accessible style={styles.yearlyLine}>
        <AppText variant="control" style={styles.shrinking}>
          {t('dashboard.costs.yearly')}
        </AppText>
        <AppText variant="rowTitle">{yearlyAmount}</AppText>
      </View>
    </View>
  );
}
