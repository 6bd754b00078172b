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
  const columnStyle = [styles.column, hasTwoColumns && styles.halfWidth];
  return (
    <View style={hasTwoColumns ? styles.columns : styles.column}>
      <View style={columnStyle}>
        <CategorySection total={total} />
        <UpcomingSection />
      </View>
      <View style={columnStyle}>
        <CostsSection total={total} />
        <ForecastSection total={total} />
      </View>
    </View>
  );
}
