import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card/Card';
import { DonutChart } from '../../components/DonutChart/DonutChart';
import { SectionHeader } from '../../components/SectionHeader/SectionHeader';
import type { CurrencyTotal } from '../../domain/totals';
import { useFormatters } from '../../i18n/useFormatters';
import { useAppSelector } from '../../store/hooks';
import { selectCategoryTotals } from '../../store/selectors/dashboard';
import { buildCategorySlices } from './buildCategorySlices';
import { DisclosureButton } from './DisclosureButton';
import { LegendRow } from './LegendRow';
import { useStyles } from './styles';

interface CategorySectionProps {
  total: CurrencyTotal;
}

export function CategorySection({ total }: CategorySectionProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatMoney, formatNumber } = useFormatters();
  const [isExpanded, setIsExpanded] = useState(false);
  const totals = useAppSelector(state => selectCategoryTotals(state, total));
  const { slices, merged } = buildCategorySlices(totals, t);
  const { currency } = total;
  const licenseCount = total.licenses.length;
  const values = slices
    .map(({ name, amount }) =>
      t('dashboard.chartValue', { name, value: formatMoney(amount, currency) }),
    )
    .join(' ');

  return (
    <>
      <SectionHeader
        title={t('dashboard.categories.title')}
        caption={currency}
      />
      <Card style={styles.categoryCard}>
        <View style={styles.donutWithLegend}>
          <DonutChart
            slices={slices.map(({ key, amount, color }) => ({
              key,
              color,
              value: Number(amount),
            }))}
            label={t('dashboard.categories.chartLabel', { currency, values })}
            centerValue={formatNumber(licenseCount)}
            centerCaption={t('dashboard.categories.licenseUnit', {
              count: licenseCount,
            })}
          />
          <View style={styles.legend}>
            {slices.map(({ key, name, amount, color }) => (
              <LegendRow
                key={key}
                name={name}
                amount={formatMoney(amount, currency)}
                color={color}
              />
            ))}
            {isExpanded && merged.length > 0 && (
              <View style={styles.mergedCategories}>
                {merged.map(({ key, name, amount }) => (
                  <LegendRow
                    key={key}
                    name={name}
                    amount={formatMoney(amount, currency)}
                  />
                ))}
              </View>
            )}
          </View>
        </View>
        {merged.length > 0 && (
          <DisclosureButton
            label={t(
              isExpanded
                ? 'dashboard.categories.showFewer'
                : 'dashboard.categories.showAll',
            )}
            isExpanded={isExpanded}
            onChange={setIsExpanded}
          />
        )}
      </Card>
    </>
  );
}
