import { View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { Badge } from '../../components/Badge/Badge';
import type { StatusTone } from '../../styles/colors';
import { useStyles } from './styles';

interface RowSummaryProps {
  title: string;
  subtitle: string;
  badge: string;
  tone: StatusTone;
}

export function RowSummary({ title, subtitle, badge, tone }: RowSummaryProps) {
  const styles = useStyles();
  return (
    <View style={styles.rowSummary}>
      <View style={styles.rowText}>
        <AppText variant="rowTitle" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="caption" tone="secondary" numberOfLines={3}>
          {subtitle}
        </AppText>
      </View>
      <Badge label={badge} tone={tone} style={styles.rowBadge} />
    </View>
  );
}
