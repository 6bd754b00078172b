import { View } from 'react-native';
import type { CurrencyTotal } from '../../domain/totals';
import { CategorySection } from './CategorySection';
import { CostsSection } from './CostsSection';
import { ForecastSection } from './ForecastSection';
import { useStyles } from './styles';
import { UpcomingSection } from './UpcomingSection';

interface DashboardSectionsProps {
  /** Undefined when no license has a price. */
  total: CurrencyTotal | undefined;
  hasTwoColumns: boolean;
}

export function DashboardSections({
  total,
  hasTwoColumns,
}: DashboardSectionsProps) {
  const styles = useStyles();
  if (!total) {
    return <UpcomingSection />;
  }
  if (!hasTwoColumns) {
    return (
      <>
        <CategorySection total={total} />
        <UpcomingSection />
        <CostsSection total={total} hasYearlyCost />
        <ForecastSection total={total} />
      </>
    );
  }
  return (
    <>
      <View style={styles.columns}>
        <View style={styles.column}>
          <CategorySection total={total} />
        </View>
        <View style={styles.column}>
          <CostsSection total={total} />
        </View>
      </View>
      <View style={styles.columns}>
        <View style={styles.column}>
          <UpcomingSection />
        </View>
        <View style={styles.column}>
          <ForecastSection total={total} />
        </View>
      </View>
    </>
  );
}
