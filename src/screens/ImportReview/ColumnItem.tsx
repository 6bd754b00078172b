import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { SelectField } from '../../components/SelectField/SelectField';
import { COLUMN_FIELDS, type ColumnTarget } from '../../domain/columnTargets';
import { useIsTextLarge } from '../../styles/layout';
import { useStyles } from './styles';

const TARGETS = ['ignored', 'customField', ...COLUMN_FIELDS] as const;

function getTargetLabel(target: ColumnTarget, t: TFunction): string {
  switch (target) {
    case 'key1':
    case 'key2':
    case 'key3':
    case 'key4':
      return t('fields.numberedKey', { position: Number(target[3]) });
    case 'key1Label':
    case 'key2Label':
    case 'key3Label':
    case 'key4Label':
      return t('transfer.columns.keyLabel', { position: Number(target[3]) });
    case 'ignored':
    case 'customField':
    case 'customFields':
    case 'itemType':
      return t(`transfer.columns.${target}`);
    default:
      return t(`fields.${target}`);
  }
}

interface ColumnItemProps {
  label: string;
  example: string;
  target: ColumnTarget;
  onChange: (target: ColumnTarget) => void;
}

export function ColumnItem({
  label,
  example,
  target,
  onChange,
}: ColumnItemProps) {
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  const { t } = useTranslation();
  return (
    <View style={styles.column}>
      <View
        accessible
        style={[styles.columnSource, isTextLarge && styles.fullBasis]}>
        <AppText variant="rowTitle" numberOfLines={2}>
          {label}
        </AppText>
        <AppText variant="caption" tone="secondary" numberOfLines={1}>
          {example}
        </AppText>
      </View>
      <SelectField
        label={t('transfer.columns.importAs', { header: label })}
        isLabelHidden
        items={TARGETS.map(option => ({
          label: getTargetLabel(option, t),
          isSelected: option === target,
          onPress: () => onChange(option),
        }))}
        style={styles.columnTarget}
      />
    </View>
  );
}
