import { faChevronDown } from '@fortawesome/free-solid-svg-icons/faChevronDown';
import { faChevronUp } from '@fortawesome/free-solid-svg-icons/faChevronUp';
import { View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { Badge } from '../../components/Badge/Badge';
import { Icon } from '../../components/Icon/Icon';
import type { StatusTone } from '../../styles/colors';
import { useIsTextLarge } from '../../styles/layout';
import { useStyles } from './styles';

interface RowSummaryProps {
  title: string;
  subtitle: string;
  badge: string;
  tone: StatusTone;
  /** Absent for a row that has no details to show. */
  isExpanded?: boolean;
}

export function RowSummary({
  title,
  subtitle,
  badge,
  tone,
  isExpanded,
}: RowSummaryProps) {
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  return (
    <View style={styles.rowSummary}>
      <View style={styles.rowText}>
        <AppText variant="rowTitle" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="caption" tone="secondary" numberOfLines={3}>
          {subtitle}
        </AppText>
        {isTextLarge && (
          <Badge label={badge} tone={tone} style={styles.stackedBadge} />
        )}
      </View>
      {!isTextLarge && (
        <Badge label={badge} tone={tone} style={styles.rowBadge} />
      )}
      {isExpanded !== undefined && (
        <Icon
          icon={isExpanded ? faChevronUp : faChevronDown}
          size={12}
          tone="secondary"
        />
      )}
    </View>
  );
}
