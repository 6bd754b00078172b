import { faClone } from '@fortawesome/free-regular-svg-icons/faClone';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { IconButton } from '../../components/IconButton/IconButton';
import { useCopyText } from '../../hooks/useCopyText';
import type { Comparison } from './compareEntries';
import { useStyles } from './styles';

const KEY_LINE_COUNT = 6;
const CURRENT_VALUE_LINE_COUNT = 4;

interface ComparisonRowProps {
  comparison: Comparison;
}

export function ComparisonRow({ comparison }: ComparisonRowProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const copyText = useCopyText();
  const { label, text, isKey, change, current } = comparison;
  const showsCurrentKey = isKey && (change === 'text' || change === 'added');

  return (
    <View style={styles.row}>
      <View style={styles.growing}>
        <AppText variant="caption" tone="secondary">
          {label}
        </AppText>
        {text ? (
          <AppText
            variant={isKey ? 'mono' : 'bodyStrong'}
            selectable
            numberOfLines={isKey ? KEY_LINE_COUNT : undefined}>
            {text}
          </AppText>
        ) : (
          <AppText tone="secondary">{t('history.emptyValue')}</AppText>
        )}
        {change && (
          <AppText
            variant="caption"
            tone={change === 'none' ? 'secondary' : 'info'}
            numberOfLines={CURRENT_VALUE_LINE_COUNT}
            style={showsCurrentKey && styles.currentKey}>
            {t(`history.changes.${change}`, {
              value: current?.text,
              label: current?.label,
            })}
          </AppText>
        )}
      </View>
      {isKey && text && (
        <IconButton
          icon={faClone}
          label={t('detail.copyValue', { label })}
          variant="chip"
          size="small"
          onPress={() => copyText(text, t('detail.keyCopied'))}
        />
      )}
    </View>
  );
}
