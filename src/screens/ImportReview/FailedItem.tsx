import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { FailedRow } from '../../import/importData';
import { RowSummary } from './RowSummary';
import { useStyles } from './styles';

interface FailedItemProps {
  row: FailedRow;
}

export function FailedItem({ row: { rowNumber, reason } }: FailedItemProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View accessible style={styles.row}>
      <RowSummary
        title={t('transfer.row.numbered', { rowNumber })}
        subtitle={t(`transfer.reasons.${reason}`)}
        badge={t('transfer.badges.skipped')}
        tone={reason === 'notLicense' ? 'neutral' : 'danger'}
      />
    </View>
  );
}
