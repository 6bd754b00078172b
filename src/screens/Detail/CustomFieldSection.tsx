import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { Card } from '../../components/Card/Card';
import { SectionHeader } from '../../components/SectionHeader/SectionHeader';
import { FileChip } from '../../containers/FileChip/FileChip';
import type { CustomField } from '../../domain/customField';
import { useFormatters } from '../../i18n/useFormatters';
import { useStyles } from './styles';
import { ValueRow } from './ValueRow';

function CustomFieldRow({ field }: { field: CustomField }) {
  const styles = useStyles();
  const { decimalSeparator, formatDate } = useFormatters();
  const { label, type, file } = field;
  const value = field.value ?? '';

  if (file) {
    return (
      <View style={styles.keyRow}>
        <AppText variant="caption" tone="secondary">
          {label}
        </AppText>
        <View style={styles.keyExtras}>
          <FileChip file={file} />
        </View>
      </View>
    );
  }
  switch (type) {
    case 'url':
      return <ValueRow label={label} value={value} action="open" />;
    case 'date':
      return <ValueRow label={label} value={formatDate(value)} action="copy" />;
    case 'number':
      return (
        <ValueRow
          label={label}
          value={value.replace('.', decimalSeparator)}
          action="copy"
        />
      );
    default:
      return <ValueRow label={label} value={value} action="copy" />;
  }
}

export function CustomFieldSection({ fields }: { fields: CustomField[] }) {
  const { t } = useTranslation();
  const filledFields = fields.filter(field => field.value || field.file);

  if (filledFields.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('fields.customFields')} />
      <Card hasSeparators>
        {filledFields.map(field => (
          <CustomFieldRow key={field.id} field={field} />
        ))}
      </Card>
    </>
  );
}
